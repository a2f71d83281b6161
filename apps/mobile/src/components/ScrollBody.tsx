import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACE } from "@/styles/theme";

interface Props extends PropsWithChildren {
  /** Runs from edge to edge above the padded content. */
  banner?: ReactNode;
}

export function ScrollBody({ banner, children }: Props): ReactNode {
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
      {banner}
      <View style={styles.body}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The last card can scroll clear of a notice.
  body: { gap: SPACE, padding: SPACE, paddingBottom: 80 },
});
