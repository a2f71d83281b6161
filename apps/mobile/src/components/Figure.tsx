import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { CARD_RADIUS, SPACE } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";
import { Detail } from "./Detail";

interface Props {
  label: string;
  value: string;
  detail?: string;
  onPress?(): void;
}

/** One number on a card of its own. */
export function Figure({ label, value, detail, onPress }: Props): ReactNode {
  const styles = useStyles();
  const content = (
    <View style={styles.content}>
      <View style={styles.dash} />
      <Detail>{label}</Detail>
      <Text variant="titleLarge">{value}</Text>
      <Detail>{detail}</Detail>
    </View>
  );

  return onPress ? (
    <TouchableRipple role="button" borderless style={styles.card} onPress={onPress}>
      {content}
    </TouchableRipple>
  ) : (
    <View role="group" aria-label={label} style={styles.card}>
      {content}
    </View>
  );
}

export function Figures({ children }: PropsWithChildren): ReactNode {
  return <View style={useStyles().grid}>{children}</View>;
}

const useStyles = themedStyles(({ colors, cardShadow }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
  card: {
    flexGrow: 1,
    flexBasis: "40%",
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  content: { padding: SPACE },
  dash: { width: 28, height: 4, marginBottom: 8, borderRadius: 2, backgroundColor: colors.primary },
}));
