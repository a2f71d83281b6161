import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/styles/themed";

export function Progress({
  label,
  done,
  total,
}: {
  label: string;
  done: number;
  total: number;
}): ReactNode {
  const styles = useStyles();
  const percent = Math.min(100, Math.round((100 * done) / Math.max(total, 1)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { alignSelf: "stretch", backgroundColor: colors.primaryContainer },
  bar: { height: 6, backgroundColor: colors.primary },
}));
