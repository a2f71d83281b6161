import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../ActionButton";
import { Problem } from "../Problem";
import { Sheet } from "../Sheet";
import type { Submission } from "./use-entry-form";

type Props = Omit<ComponentProps<typeof Sheet>, "footer"> & { submission: Submission };

export function FormSheet({ submission, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Problem>{submission.failure}</Problem>
          <ActionButton label={t("common.save")} onPress={submission.submit} />
        </>
      }
    />
  );
}
