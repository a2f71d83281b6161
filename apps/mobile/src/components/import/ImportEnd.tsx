import type { Undo } from "@kratje/client/edits/undo";
import type { ListName } from "@kratje/schemas";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useCellar } from "@/contexts/cellar-context";
import { useNotify } from "@/contexts/notice-context";
import { useAttempt } from "@/hooks/use-attempt";
import { goBack } from "@/lib/go-back";
import { PLAIN_VIEW, viewChanged } from "@/store/view";
import { ActionButton } from "../ActionButton";
import { Problem } from "../Problem";
import { Screen } from "../Screen";
import { Signpost } from "../Signpost";

export interface ImportResult {
  title: string;
  amounts: string;
  /** Where most of it went. */
  list?: ListName;
  undo?: Undo;
}

export function ImportEnd({
  result: { title, amounts, list = "stock", undo },
}: {
  result: ImportResult;
}): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const dispatch = useDispatch();
  const notify = useNotify();
  const { run, busy, failure } = useAttempt();

  async function takeBack(change: Undo): Promise<void> {
    await cellar.write(change);
    notify({ text: t("importing.undone") });
    goBack();
  }

  function showLists(): void {
    // A wrong import often only shows in the lists, so Undo comes along.
    if (undo) notify({ text: title, undo });
    dispatch(viewChanged({ ...PLAIN_VIEW, list }));
    router.dismissTo("/");
  }

  return (
    <Screen title={t("importing.title")}>
      <Signpost icon="check" title={title} text={amounts}>
        <ActionButton label={t("common.toLists")} disabled={busy} onPress={showLists} />
        {undo && (
          <ActionButton
            tone="quiet"
            label={t("importing.undo")}
            busy={busy}
            onPress={() => run(() => takeBack(undo))}
          />
        )}
        <Problem>{failure}</Problem>
      </Signpost>
    </Screen>
  );
}
