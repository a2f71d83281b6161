import { Children, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { CARD_RADIUS, SPACE } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";

/** A card with room around and between its children. */
export function Panel({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded]}>{children}</View>;
}

/** A card of rows with a hairline between them. */
export function RowPanel({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, cardShadow }) => ({
  card: {
    borderRadius: CARD_RADIUS,
    overflow: "hidden",
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  padded: { gap: 14, padding: SPACE },
  divided: { borderTopWidth: 1, borderColor: colors.surfaceVariant },
}));
