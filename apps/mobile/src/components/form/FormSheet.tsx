import type { ComponentProps, ReactNode } from "react";
import type { Sheet } from "../Sheet";
import { GuardedSheet } from "./GuardedSheet";
import { SubmitButton } from "./SubmitButton";
import type { Submission } from "./use-entry-form";

type Props = Omit<ComponentProps<typeof Sheet>, "footer"> & { submission: Submission };

export function FormSheet({ submission, ...sheet }: Props): ReactNode {
  return (
    <GuardedSheet
      {...sheet}
      edited={submission.edited}
      footer={<SubmitButton submission={submission} />}
    />
  );
}
