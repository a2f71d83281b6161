import { addNetworkStateListener } from "expo-network";

export function watchConnection(onChange: (online: boolean) => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => onChange(isConnected === true));
  return () => subscription.remove();
}
