import { QueryClient } from "@tanstack/react-query";

/** The first part of the key of every query that reads SQLite. */
export const CELLAR_KEY = "cellar";

/** For work on the device itself: it needs no network, and only a write makes it stale. */
export const ON_DEVICE = { networkMode: "always", staleTime: Infinity, retry: false } as const;

export function makeQueryClient(): QueryClient {
  // An answer that no screen shows is dropped, so none ever opens on a stale count.
  return new QueryClient({ defaultOptions: { queries: { gcTime: 0 } } });
}
