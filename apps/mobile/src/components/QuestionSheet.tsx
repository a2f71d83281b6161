import type { ReactNode } from "react";
import { Text } from "react-native-paper";
import { useAttempt } from "@/hooks/use-attempt";
import { ActionButton } from "./ActionButton";
import { Problem } from "./Problem";
import { Sheet } from "./Sheet";

interface Props {
  title: string;
  text: string;
  yes: string;
  no: string;
  danger?: boolean;
  /** The sheet closes when this has worked, and shows why if it hasn't. */
  onYes(): Promise<unknown> | void;
  onClose(): void;
}

export function QuestionSheet({ title, text, yes, no, danger, onYes, onClose }: Props): ReactNode {
  const { run, busy, failure } = useAttempt();
  const agree = () =>
    run(async () => {
      await onYes();
      onClose();
    });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Problem>{failure}</Problem>
          <ActionButton label={yes} tone={danger ? "danger" : "main"} busy={busy} onPress={agree} />
          <ActionButton label={no} tone="quiet" onPress={onClose} />
        </>
      }
    >
      <Text variant="bodyMedium">{text}</Text>
    </Sheet>
  );
}
