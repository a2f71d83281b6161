import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { NavigationBar } from "expo-navigation-bar";
import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import {
  type ComponentProps,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useMemo,
} from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { useKratjeSelector } from "@/store";
import { THEMES } from "@/styles/theme";
import { useServices } from "./services-context";

type GlyphName = ComponentProps<typeof MaterialCommunityIcons>["name"];

const paperSettings: ComponentProps<typeof PaperProvider>["settings"] = {
  // An icon is a glyph of a font, which a screen reader would try to pronounce.
  icon: ({ name, color, size }) => (
    <MaterialCommunityIcons name={name as GlyphName} color={color} size={size} aria-hidden />
  ),
};

export function LookProvider({ children }: PropsWithChildren): ReactNode {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const choice = useKratjeSelector((state) => state.device.theme);
  const theme = THEMES[choice === "system" ? system : choice];
  const { applyTheme } = useServices();
  useEffect(() => applyTheme(choice), [applyTheme, choice]);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme.dark,
      colors: { ...DefaultTheme.colors, background: theme.colors.background },
    }),
    [theme],
  );

  return (
    <PaperProvider theme={theme} settings={paperSettings}>
      <StatusBar style={theme.dark ? "light" : "dark"} />
      <NavigationBar style="auto" />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </PaperProvider>
  );
}
