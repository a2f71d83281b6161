import type { DeviceDatabase } from "@kratje/client/database/tables";
import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { useCellar } from "@/contexts/cellar-context";
import { CELLAR_KEY, ON_DEVICE } from "@/lib/query-client";

/** Reads from SQLite, and again after every change to the collection. */
export function useCellarQuery<T>(
  key: readonly unknown[],
  read: (db: DeviceDatabase) => Promise<T>,
  options?: Pick<UseQueryOptions<T>, "enabled" | "placeholderData">,
): UseQueryResult<T> {
  const cellar = useCellar();
  return useQuery({
    ...ON_DEVICE,
    ...options,
    queryKey: [CELLAR_KEY, ...key],
    queryFn: () => cellar.read(read),
  });
}
