import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { themedStyles, useKratjeTheme } from "@/styles/themed";

/** Says at the top of a screen what it is for. */
export function Intro({ icon, text }: { icon: string; text: string }): ReactNode {
  const { colors } = useKratjeTheme();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.disc}>
        <Icon source={icon} size={26} color={colors.primary} />
      </View>
      <Text variant="bodyMedium" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: 14 },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    width: 48,
    height: 48,
    borderRadius: 24,
    backgroundColor: colors.primaryContainer,
  },
  text: { flex: 1, alignSelf: "center" },
}));
