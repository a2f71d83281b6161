import { type ComponentProps, type ReactNode, useState } from "react";
import { Sheet } from "../Sheet";
import { DiscardQuestion } from "./DiscardQuestion";

/** A sheet that asks before a stray tap beside it throws typed text away. */
export function GuardedSheet({
  edited,
  onClose,
  ...sheet
}: ComponentProps<typeof Sheet> & { edited?: boolean }): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Sheet {...sheet} covered={asking} onClose={edited ? () => setAsking(true) : onClose} />
      {asking && <DiscardQuestion onYes={onClose} onClose={() => setAsking(false)} />}
    </>
  );
}
