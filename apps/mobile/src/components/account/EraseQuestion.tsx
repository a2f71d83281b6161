import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QuestionSheet } from "../QuestionSheet";

interface Props {
  /** The address of the account that the collection belongs to. */
  owner: string;
  unpushed: number;
  onYes(): Promise<void>;
  onClose(): void;
}

/** A signed-out phone can't know whether the account still exists, so this is always asked. */
export function EraseQuestion({ owner, unpushed: count, ...answers }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <QuestionSheet
      title={
        count > 0 ? t("signIn.other.loseQuestion", { count }) : t("signIn.other.eraseQuestion")
      }
      text={t(count > 0 ? "signIn.other.loseText" : "signIn.other.eraseText", { owner })}
      yes={t("signIn.other.eraseNow")}
      no={t("common.cancel")}
      danger
      {...answers}
    />
  );
}
