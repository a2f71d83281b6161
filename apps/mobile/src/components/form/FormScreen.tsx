import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useNotify } from "@/contexts/notice-context";
import { Problem } from "../Problem";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { LeaveGuard } from "./LeaveGuard";
import { SubmitButton } from "./SubmitButton";
import type { Submission } from "./use-entry-form";

interface Props extends PropsWithChildren {
  title: string;
  submission: Submission;
}

/** A screen with Save above the keyboard, which asks before it lets typed text go. */
export function FormScreen({ title, submission, children }: Props): ReactNode {
  const { t } = useTranslation();
  // A notice from the previous screen would lie over the fields.
  const notify = useNotify();
  useEffect(() => notify(null), [notify]);

  return (
    <Screen
      title={title}
      footer={
        <>
          {submission.invalid && <Problem>{t("form.checkFields")}</Problem>}
          <SubmitButton submission={submission} />
        </>
      }
    >
      <ScrollBody>{children}</ScrollBody>
      <LeaveGuard {...submission} />
    </Screen>
  );
}
