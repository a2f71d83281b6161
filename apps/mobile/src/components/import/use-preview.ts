import { readCollection } from "@kratje/client/queries/records";
import type { Collection } from "@kratje/schemas";
import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useId } from "react";
import { useCellar } from "@/contexts/cellar-context";
import { ON_DEVICE } from "@/lib/query-client";

/** Works out what a file would do to the collection. The last answer shows until the next is in. */
export function usePreview<T>(
  settings: readonly unknown[],
  workOut: (collection: Collection) => Promise<T>,
): UseQueryResult<T> {
  const cellar = useCellar();
  return useQuery({
    ...ON_DEVICE,
    queryKey: ["import", useId(), ...settings],
    queryFn: async () => workOut(await cellar.read(readCollection)),
    placeholderData: keepPreviousData,
    // Comparing two previews of a large file costs more than drawing one.
    structuralSharing: false,
  });
}
