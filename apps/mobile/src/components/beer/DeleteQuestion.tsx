import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QuestionSheet } from "../QuestionSheet";

interface Props {
  count: number;
  onYes(): Promise<void> | void;
  onClose(): void;
}

export function DeleteQuestion({ count, ...answers }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <QuestionSheet
      title={t("lists.deleteQuestion", { count })}
      text={t("lists.deleteEffect")}
      yes={t("common.delete")}
      no={t("common.cancel")}
      danger
      {...answers}
    />
  );
}
