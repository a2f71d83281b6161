import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { type KratjeTheme, THEMES } from "./theme";

export function useKratjeTheme(): KratjeTheme {
  return useTheme<KratjeTheme>();
}

/** Builds a style sheet once for each theme, and returns the hook that picks one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: KratjeTheme) => T,
): () => T {
  const light = StyleSheet.create(build(THEMES.light));
  const dark = StyleSheet.create(build(THEMES.dark));
  return function useStyles() {
    return useKratjeTheme().dark ? dark : light;
  };
}
