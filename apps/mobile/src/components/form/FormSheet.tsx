import type { ComponentProps, ReactNode } from "react";
import { Sheet } from "../Sheet";
import { SubmitButton } from "./SubmitButton";
import type { Submission } from "./use-entry-form";

type Props = Omit<ComponentProps<typeof Sheet>, "footer"> & { submission: Submission };

export function FormSheet({ submission, ...sheet }: Props): ReactNode {
  return <Sheet {...sheet} footer={<SubmitButton submission={submission} />} />;
}
