import type { TrayItem } from "@kratje/client/cellar/device-state";
import { readTray, type TrayLine } from "@kratje/client/haul/tray";
import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query";
import { useCellarQuery } from "@/hooks/use-cellar-query";

export function useTray(items: readonly TrayItem[]): UseQueryResult<TrayLine[]> {
  return useCellarQuery(["tray", items], (db) => readTray(db, items), {
    placeholderData: keepPreviousData,
  });
}
