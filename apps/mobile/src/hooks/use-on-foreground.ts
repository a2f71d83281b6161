import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

export function useOnForeground(onReturn: () => void): void {
  const handleReturn = useEffectEvent(onReturn);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") handleReturn();
    });
    return () => subscription.remove();
  }, []);
}
