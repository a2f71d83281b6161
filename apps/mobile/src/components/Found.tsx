import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Missing } from "./Missing";
import { Screen } from "./Screen";
import { Unread } from "./Unread";

interface Props<T> {
  query: UseQueryResult<T | null>;
  children(found: T): ReactNode;
}

/** The screen of a record, once it is read and if it still exists. */
export function Found<T>({ query, children }: Props<T>): ReactNode {
  if (query.data === null) return <Missing />;
  if (query.data !== undefined && !query.isError) return children(query.data);
  return (
    <Screen>
      <Unread query={query} />
    </Screen>
  );
}
