import { Children, isValidElement, type PropsWithChildren, type ReactNode } from "react";
import { View } from "react-native";
import { CARD_RADIUS, SPACE } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";

/** A card with room around and between its children. */
export function Panel({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.raised, styles.padded]}>{children}</View>;
}

/** A card of rows with a hairline between them. On another card or a sheet it needs an outline. */
export function RowPanel({
  outlined,
  children,
}: PropsWithChildren<{ outlined?: boolean }>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, outlined ? styles.outlined : styles.raised]}>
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
  card: { borderRadius: CARD_RADIUS, overflow: "hidden", backgroundColor: colors.surface },
  raised: { boxShadow: cardShadow },
  outlined: { borderWidth: 1, borderColor: colors.outlineVariant },
  padded: { gap: 14, padding: SPACE },
  divided: { borderTopWidth: 1, borderColor: colors.surfaceVariant },
}));
