import { useKratjeSelector } from "@/store";

/** Null for a guest. */
export function useSessionId(): string | null {
  return useKratjeSelector((state) => state.device.sessionId);
}
