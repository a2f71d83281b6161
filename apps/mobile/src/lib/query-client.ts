import { QueryClient } from "@tanstack/react-query";

/** The first part of the key of every query that reads SQLite, and of every one that asks the server. */
export const CELLAR_KEY = "cellar";
export const SERVER_KEY = "server";

/** For work on the device itself, which only a write makes stale. */
export const ON_DEVICE = { staleTime: Infinity };

export function makeQueryClient(): QueryClient {
  // Nothing pauses for a network or retries in silence: a screen says so at once, and offers Retry.
  // An answer that no screen shows is dropped, so none ever opens on a stale count.
  const always = { networkMode: "always", retry: false, gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: always, mutations: always } });
}
