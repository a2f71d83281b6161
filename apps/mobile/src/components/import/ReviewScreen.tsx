import type { Edit } from "@kratje/client/cellar/edit";
import type { OnProgress } from "@kratje/client/import/progress";
import { FileRefusal } from "@kratje/rules/import/problems";
import type { UseQueryResult } from "@tanstack/react-query";
import { usePreventRemove } from "expo-router/react-navigation";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useServices } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import { ActionButton } from "../ActionButton";
import { Detail } from "../Detail";
import { Problem } from "../Problem";
import { Progress } from "../Progress";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { Signpost } from "../Signpost";
import { TopBar } from "../TopBar";
import { Unread } from "../Unread";
import type { ImportResult } from "./ImportEnd";
import { refusalText } from "./wording";

export interface ReviewProps {
  fileName: string;
  onOtherFile(): void;
  onStored(result: ImportResult): void;
}

interface Props extends PropsWithChildren, Pick<ReviewProps, "onStored"> {
  preview: UseQueryResult;
  confirm: string;
  /** Why there is nothing to confirm yet. */
  obstacle: string | null;
  store(edit: Edit, onProgress: OnProgress): Promise<ImportResult>;
}

/** The rest of the bar is for the counts, the lists and the commit, which follow the last record. */
const SHARE_OF_WRITING = 0.8;

/** Shows a preview, and stores it in one transaction once the user agrees. */
export function ReviewScreen({
  preview,
  confirm,
  obstacle,
  store,
  onStored,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const { haptics } = useServices();
  const { run, failure } = useAttempt();
  const [share, setShare] = useState<number | null>(null);
  // Leaving would not stop the transaction, and would lose its result and its Undo.
  usePreventRemove(share !== null, () => undefined);

  const refusal = preview.error instanceof FileRefusal ? refusalText(preview.error, t) : null;
  // Once the controls show they stay, also while a refused choice is being put right.
  const [answered, setAnswered] = useState(false);
  if (!answered && !preview.isPending) setAnswered(true);

  async function agree(): Promise<void> {
    if (preview.isFetching) return;
    setShare(0);
    try {
      onStored(await cellar.write((edit) => store(edit, setShare)));
      haptics.success();
    } catch (error) {
      setShare(null);
      if (!(error instanceof FileRefusal)) throw error;
      // The collection has grown since the preview. A new one says so.
      await preview.refetch();
    }
  }

  if (share !== null) {
    return (
      <Screen header={<TopBar title={t("importing.title")} back={false} />}>
        <Signpost
          icon="tray-arrow-down"
          title={t("importing.storing")}
          text={t("importing.storingAdvice")}
        >
          <Progress label={t("importing.storing")} done={share * SHARE_OF_WRITING} total={1} />
        </Signpost>
      </Screen>
    );
  }

  const shows = answered && (refusal !== null || !preview.isError);
  const footer = shows && (
    <>
      <Problem>{refusal ? `${refusal.title}. ${refusal.advice}` : failure}</Problem>
      <Detail>{obstacle}</Detail>
      <ActionButton
        label={confirm}
        busy={preview.isFetching}
        disabled={!preview.isSuccess || obstacle !== null}
        onPress={() => run(agree)}
      />
    </>
  );
  return (
    <Screen title={t("importing.title")} footer={footer}>
      {shows ? <ScrollBody>{children}</ScrollBody> : <Unread query={preview} />}
    </Screen>
  );
}
