import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

export function watchForeground(onChange: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener("change", (state) => onChange(state === "active"));
  return () => subscription.remove();
}

export function useOnForeground(onReturn: () => void): void {
  const handleReturn = useEffectEvent(onReturn);
  useEffect(() => watchForeground((inFront) => inFront && handleReturn()), []);
}
