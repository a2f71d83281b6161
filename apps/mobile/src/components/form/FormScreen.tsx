import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Problem } from "../Problem";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { LeaveGuard } from "./LeaveGuard";
import { SubmitButton } from "./SubmitButton";
import { useClearedNotice } from "./use-cleared-notice";
import type { Submission } from "./use-entry-form";

interface Props extends PropsWithChildren {
  title: string;
  submission: Submission;
}

/** A screen with Save above the keyboard, which asks before it lets typed text go. */
export function FormScreen({ title, submission, children }: Props): ReactNode {
  const { t } = useTranslation();
  useClearedNotice();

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
