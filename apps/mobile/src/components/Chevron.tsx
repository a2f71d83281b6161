import type { ReactNode } from "react";
import { Icon } from "react-native-paper";
import { useKratjeTheme } from "@/styles/themed";

/** Ends a row that leads somewhere. */
export function Chevron(): ReactNode {
  return <Icon source="chevron-right" size={22} color={useKratjeTheme().colors.onSurfaceVariant} />;
}
