import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QuestionSheet } from "../QuestionSheet";

export function DiscardQuestion(answers: { onYes(): void; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <QuestionSheet
      title={t("form.discardQuestion")}
      text={t("form.discardText")}
      yes={t("form.discard")}
      no={t("form.keepEditing")}
      danger
      {...answers}
    />
  );
}
