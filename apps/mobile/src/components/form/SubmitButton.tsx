import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOverlays } from "@/contexts/overlay-context";
import { ActionButton } from "../ActionButton";
import { Problem } from "../Problem";
import type { Submission } from "./use-entry-form";

interface Props {
  submission: Submission;
  label?: string;
  tone?: "danger";
}

export function SubmitButton({ submission, label, tone }: Props): ReactNode {
  const { t } = useTranslation();
  const { absorbTaps } = useOverlays();

  function submit(): void {
    absorbTaps();
    submission.submit();
  }

  return (
    <>
      <Problem>{submission.failure}</Problem>
      <ActionButton
        label={label ?? t("common.save")}
        tone={tone}
        busy={submission.busy}
        onPress={submit}
      />
    </>
  );
}
