import { useNavigation } from "expo-router";
import { type NavigationAction, usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { DiscardQuestion } from "./DiscardQuestion";
import type { Submission } from "./use-entry-form";

/** Asks before a screen with unsaved work is left, by whatever way. */
export function LeaveGuard({
  edited,
  isFinished,
}: Pick<Submission, "edited" | "isFinished">): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(edited, ({ data: { action } }) =>
    isFinished() ? navigation.dispatch(action) : setLeaving(action),
  );
  return (
    leaving && (
      <DiscardQuestion
        onYes={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
