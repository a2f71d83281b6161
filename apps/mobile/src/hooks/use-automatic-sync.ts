import type { SyncEngine } from "@kratje/client/sync/engine";
import { keepInSync } from "@kratje/client/sync/schedule";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { useCellar } from "@/contexts/cellar-context";
import { useServices } from "@/contexts/services-context";
import { watchForeground } from "./use-on-foreground";
import { useSessionId } from "./use-session-id";

/** Keeps a signed-in device in sync. React Query refreshes its calls on the same two signals. */
export function useAutomaticSync(engine: SyncEngine): void {
  const { crashes, watchConnection } = useServices();
  const cellar = useCellar();
  const sessionId = useSessionId();

  useEffect(() => {
    onlineManager.setEventListener(watchConnection);
    focusManager.setEventListener(watchForeground);
  }, [watchConnection]);

  useEffect(() => {
    if (sessionId === null) return;
    const { wake, stop } = keepInSync(cellar, engine, crashes.report);
    const wakeOnReturn = (back: boolean): void => void (back && wake());
    const endings = [
      stop,
      onlineManager.subscribe(wakeOnReturn),
      focusManager.subscribe(wakeOnReturn),
    ];
    return () => endings.forEach((end) => end());
  }, [cellar, crashes, engine, sessionId]);
}
