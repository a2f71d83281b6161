import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { themedStyles, useKratjeTheme } from "@/styles/themed";

interface Props extends PropsWithChildren {
  icon: string;
  title: string;
  text?: string;
  colors?: { badge: string; ink: string };
}

/** Fills a screen that has nothing to show, and says what to do next. The children are its buttons. */
export function Signpost({ icon, title, text, colors, children }: Props): ReactNode {
  const theme = useKratjeTheme();
  const styles = useStyles();
  const { badge, ink } = colors ?? {
    badge: theme.colors.primaryContainer,
    ink: theme.colors.primary,
  };

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      <View style={[styles.disc, { backgroundColor: badge }]}>
        <Icon source={icon} size={42} color={ink} />
      </View>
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
  disc: {
    alignItems: "center",
    justifyContent: "center",
    width: 92,
    height: 92,
    marginBottom: 8,
    borderRadius: 46,
  },
  title: { maxWidth: 280, fontSize: 19, lineHeight: 26, textAlign: "center" },
  text: { maxWidth: 320, textAlign: "center", color: colors.onSurfaceVariant },
  // The last button can scroll clear of a floating one.
  buttons: { gap: 6, minWidth: 200, maxWidth: "100%", marginTop: 10, marginBottom: 48 },
}));
