import { getTrade } from "@kratje/client/api/trade-calls";
import { conclude } from "@kratje/client/trades/trading";
import { type Beer, isRefusal, type Trade } from "@kratje/schemas";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useOnline } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import { useServerQuery } from "@/hooks/use-server-query";

export type Ending = "confirmed" | "cancelled" | "expired" | "unknown";

const POLL_MS = 1000;

function endingOf({ data, error }: { data?: Trade; error: unknown }): Ending | null {
  if (isRefusal(error, "trade_expired")) return "expired";
  if (isRefusal(error, "not_found", "invalid_request")) return "unknown";
  return !data || data.state === "open" || data.state === "accepted" ? null : data.state;
}

/** Follows a trade until it ends, and then fetches the bottles that it moved. */
export function useTrade(code: string): {
  query: UseQueryResult<Trade>;
  ending: Ending | null;
  emptied: Beer[];
} {
  const online = useOnline();
  const { haptics } = useServices();
  const query = useServerQuery(getTrade(code), {
    refetchInterval: ({ state }) => (endingOf(state) ? false : POLL_MS),
  });
  const ending = endingOf(query);
  const [emptied, setEmptied] = useState<Beer[]>([]);

  useEffect(() => {
    if (ending === "confirmed") haptics.success();
    // If this sync fails, a later one brings the bottles, and Settings says why.
    if (ending) conclude(online, code).then(setEmptied, () => undefined);
  }, [code, ending, haptics, online]);

  return { query, ending, emptied };
}
