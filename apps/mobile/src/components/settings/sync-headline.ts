import type { SyncStatus } from "@kratje/client/sync/engine";
import type { TFunction } from "i18next";

export function syncHeadline(
  { waiting, rejected, progress, failure }: SyncStatus,
  everSynced: boolean,
  t: TFunction,
): { icon: string; title: string } {
  if (progress) return { icon: "cloud-sync-outline", title: t("sync.running") };
  if (failure === "unreachable") return { icon: "cloud-off-outline", title: t("sync.offline") };
  if (failure) return { icon: "cloud-alert-outline", title: t("sync.failed") };
  if (waiting + rejected > 0 || !everSynced)
    return { icon: "cloud-upload-outline", title: t("sync.behind") };
  return { icon: "cloud-check-outline", title: t("sync.upToDate") };
}
