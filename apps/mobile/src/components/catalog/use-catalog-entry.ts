import { refreshEntry } from "@kratje/client/catalog/lookup";
import { readCachedEntry } from "@kratje/client/queries/barcode";
import type { CatalogEntry } from "@kratje/schemas";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useOnline } from "@/contexts/account-context";
import { useCellarQuery } from "@/hooks/use-cellar-query";
import { useSessionId } from "@/hooks/use-session-id";
import { SERVER_KEY } from "@/lib/query-client";

export interface CatalogLookup {
  barcode: string | null;
  entry: CatalogEntry | null;
  /** Whether the server has still to answer. */
  asking: boolean;
}

/** The cache answers at once. The server's answer, for an account holder, follows when it comes. */
export function useCatalogEntry(barcode: string | null): CatalogLookup {
  const { account } = useOnline();
  const sessionId = useSessionId();
  const cached = useCellarQuery(["cached entry", barcode], async (db) =>
    barcode ? readCachedEntry(db, barcode) : null,
  );
  const fresh = useQuery({
    queryKey: [SERVER_KEY, "entry", barcode, sessionId],
    queryFn: barcode && sessionId ? () => refreshEntry(account.session(), barcode) : skipToken,
    // A fix names the version that its maker saw, so that must not change under an open form.
    staleTime: Infinity,
    refetchOnReconnect: true,
  });
  return {
    barcode,
    entry: fresh.isSuccess ? fresh.data : (cached.data ?? null),
    asking: fresh.isFetching,
  };
}
