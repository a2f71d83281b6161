import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { themedStyles } from "@/styles/themed";
import { type Emblem, IconDisc } from "./IconDisc";

interface Props extends PropsWithChildren<Emblem> {
  title: string;
  text?: string;
}

/** Fills a screen that has nothing to show, and says what to do next. The children are its buttons. */
export function Signpost({ title, text, children, ...emblem }: Props): ReactNode {
  const styles = useStyles();

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      <IconDisc {...emblem} size={92} />
      <Text variant="titleLarge" role="heading" style={styles.title}>
        {title}
      </Text>
      {text ? (
        <Text variant="bodyMedium" style={styles.text}>
          {text}
        </Text>
      ) : null}
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 10, padding: 28 },
  title: { maxWidth: 280, marginTop: 8, fontSize: 19, lineHeight: 26, textAlign: "center" },
  text: { maxWidth: 320, textAlign: "center", color: colors.onSurfaceVariant },
  // The last button can scroll clear of a floating one.
  buttons: { gap: 6, minWidth: 200, maxWidth: "100%", marginTop: 10, marginBottom: 48 },
}));
