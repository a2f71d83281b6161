import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SPACE } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";

interface Props extends PropsWithChildren {
  /** Runs from edge to edge above the padded content. */
  banner?: ReactNode;
}

export function ScrollBody({ banner, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={styles.edge}>
      {banner}
      <View style={styles.body}>{children}</View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Or a card that scrolls up would run into the top bar, which has the same colour.
  edge: { borderTopWidth: 1, borderColor: colors.surfaceVariant },
  // The last card can scroll clear of a notice.
  body: { gap: SPACE, padding: SPACE, paddingBottom: 80 },
}));
