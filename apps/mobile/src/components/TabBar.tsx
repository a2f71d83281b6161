import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "react-native-paper";
import { TAB_ROLE } from "@/lib/tab-role";
import { themedStyles, useKratjeTheme } from "@/styles/themed";

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { colors } = useKratjeTheme();
  const styles = useStyles();

  return (
    <View role="tablist" testID="tab-bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const focused = index === state.index;
        const color = focused ? colors.primary : colors.onSurfaceVariant;
        return (
          <Pressable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={focused}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
            onPress={() => navigation.navigate(route.name)}
          >
            <View style={[styles.pill, focused && styles.chosenPill]}>
              {options?.tabBarIcon?.({ focused, color, size: 24 })}
            </View>
            <Text
              variant="labelMedium"
              maxFontSizeMultiplier={1.15}
              style={[{ color }, focused && styles.chosen]}
            >
              {options?.title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  // A long label takes a little more than its share, rather than being cut off.
  tab: { flexGrow: 1, alignItems: "center", gap: 3, paddingVertical: 8 },
  pressed: { opacity: 0.6 },
  pill: {
    alignItems: "center",
    justifyContent: "center",
    width: 54,
    height: 30,
    borderRadius: 15,
    overflow: "hidden",
  },
  chosenPill: { backgroundColor: colors.primaryContainer },
  chosen: { fontWeight: "700" },
}));
