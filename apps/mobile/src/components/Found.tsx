import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useSheetIsOpen } from "@/contexts/overlay-context";
import { Missing } from "./Missing";
import { Screen } from "./Screen";
import { Unread } from "./Unread";

interface Props<T> {
  query: UseQueryResult<T | null>;
  /** The screen is a form. */
  editing?: boolean;
  children(found: T): ReactNode;
}

/**
 * The screen of a record, once it is read and if it still exists. If another device deletes it
 * under an open form or sheet, that stays with what was typed, and saving brings the record back.
 */
export function Found<T>({ query, editing, children }: Props<T>): ReactNode {
  const current = query.isSuccess ? query.data : null;
  const [lastFound, setLastFound] = useState(current);
  if (current !== null && current !== lastFound) setLastFound(current);
  const holding = useSheetIsOpen() || editing;

  const found = current ?? (holding ? lastFound : null);
  if (found !== null) return children(found);
  if (query.isSuccess) return <Missing />;
  return (
    <Screen>
      <Unread query={query} />
    </Screen>
  );
}
