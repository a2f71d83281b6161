import { suggest } from "@kratje/rules/suggestions";
import { type ReactNode, useMemo } from "react";
import { useEntry } from "./entry-context";
import { Shortcuts } from "./Shortcuts";

const MOST_SHOWN = 3;

/** Completes a field from values that the user has used before. */
export function Suggestions({ from }: { from: readonly (string | null)[] }): ReactNode {
  const { value } = useEntry();
  const suggestions = useMemo(() => suggest(from, value, MOST_SHOWN), [from, value]);
  return <Shortcuts values={suggestions} />;
}
