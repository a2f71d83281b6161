import type { LocalCopy, OtherCollection } from "@kratje/client/account/account";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useAttempt } from "@/hooks/use-attempt";
import { ActionButton } from "../ActionButton";
import { Problem } from "../Problem";
import { Sheet } from "../Sheet";
import { EraseQuestion } from "./EraseQuestion";

interface Props {
  email: string;
  other: OtherCollection;
  onDecide(localCopy: LocalCopy): Promise<void>;
  onClose(): void;
}

export function OtherCollectionSheet({ email, other, onDecide, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { run, failure } = useAttempt();
  const [warning, setWarning] = useState(false);
  const erase = () => onDecide("erase");

  if (warning) {
    return (
      <EraseQuestion
        owner={other.email}
        unpushed={other.unpushed}
        onYes={erase}
        onClose={() => setWarning(false)}
      />
    );
  }
  return (
    <Sheet
      title={t("signIn.other.title")}
      onClose={onClose}
      footer={
        <>
          <Problem>{failure}</Problem>
          <ActionButton
            tone="side"
            label={t("signIn.other.add")}
            onPress={() => run(() => onDecide("keep"))}
          />
          <ActionButton
            tone="side"
            label={t("signIn.other.erase")}
            onPress={() => setWarning(true)}
          />
          <ActionButton tone="quiet" label={t("common.cancel")} onPress={onClose} />
        </>
      }
    >
      <Text variant="bodyMedium">
        {t(other.email === email ? "signIn.other.ofDeleted" : "signIn.other.text", {
          owner: other.email,
          email,
        })}
      </Text>
    </Sheet>
  );
}
