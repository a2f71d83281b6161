import { type ComponentProps, type ReactNode, useState } from "react";
import { Sheet } from "../Sheet";
import { DiscardQuestion } from "./DiscardQuestion";

/** A sheet that asks before a stray tap beside it throws typed text away. */
export function GuardedSheet({
  edited,
  onClose,
  children,
  ...sheet
}: ComponentProps<typeof Sheet> & { edited?: boolean }): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <Sheet {...sheet} onClose={edited ? () => setAsking(true) : onClose}>
      {children}
      {asking && <DiscardQuestion onYes={onClose} onClose={() => setAsking(false)} />}
    </Sheet>
  );
}
