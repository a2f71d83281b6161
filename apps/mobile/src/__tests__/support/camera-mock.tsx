import { useState } from "react";
import { View } from "react-native";

/** Stands in for expo-camera. Tests set `system.permission` as the user would in Settings. */
export const system = { permission: { granted: true, canAskAgain: true } };

export const CameraView = View;

export function useCameraPermissions() {
  const [permission, setPermission] = useState(system.permission);
  const refresh = async () => setPermission(system.permission);
  return [permission, refresh, refresh];
}
