import { DARK, LIGHT, type Palette } from "@kratje/rules/display/palette";
import type { ListName } from "@kratje/schemas";
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";

export const SPACE = 16;
export const CARD_RADIUS = 12;
export const BADGE_RADIUS = 8;
/** The smallest size that a thumb hits reliably. */
export const TARGET = 44;

/** Text is ink on page, tint or badge, from faint to strong. The accent is for bars. */
type ListColors = Record<"accent" | "ink" | "page" | "tint" | "badge", string>;

export interface KratjeTheme extends MD3Theme {
  lists: Record<ListName, ListColors>;
  cardShadow: string;
}

/** The camera's picture is the same in both themes, and so is what lies over it. */
export const CAMERA_COLORS = { ground: "#000000", shade: "rgba(0, 0, 0, 0.6)", ink: "#FFFFFF" };

const fonts = configureFonts({
  config: {
    headlineMedium: { fontSize: 26, lineHeight: 32, fontWeight: "700" },
    titleLarge: { fontSize: 21, lineHeight: 28, fontWeight: "700" },
    titleMedium: { fontSize: 15, lineHeight: 21, fontWeight: "700", letterSpacing: 0.1 },
    titleSmall: { fontSize: 13, lineHeight: 18, fontWeight: "700" },
    labelLarge: { fontWeight: "700" },
    bodyMedium: { fontSize: 15, lineHeight: 22, letterSpacing: 0.1 },
    bodySmall: { fontSize: 13, lineHeight: 18, letterSpacing: 0.1 },
  },
});

function themeFrom(base: MD3Theme, tokens: Palette): KratjeTheme {
  const { primary, onPrimary, soft, onSoft, surface, text } = tokens;
  return {
    ...base,
    fonts,
    lists: tokens.lists,
    cardShadow: "0 1px 3px rgba(0, 0, 0, 0.1)",
    colors: {
      ...base.colors,
      primary,
      onPrimary,
      primaryContainer: soft,
      onPrimaryContainer: onSoft,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: soft,
      onSecondaryContainer: onSoft,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: soft,
      onTertiaryContainer: onSoft,
      background: tokens.background,
      onBackground: text,
      surface,
      onSurface: text,
      surfaceVariant: tokens.variant,
      onSurfaceVariant: tokens.muted,
      surfaceDisabled: `${text}1F`,
      onSurfaceDisabled: `${text}61`,
      outline: tokens.outline,
      outlineVariant: tokens.divider,
      error: tokens.error,
      onError: tokens.onError,
      errorContainer: tokens.errorSoft,
      onErrorContainer: tokens.onErrorSoft,
      inverseSurface: text,
      inverseOnSurface: tokens.background,
      inversePrimary: tokens.inversePrimary,
      backdrop: "rgba(0, 0, 0, 0.5)",
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const THEMES = {
  light: themeFrom(MD3LightTheme, LIGHT),
  dark: themeFrom(MD3DarkTheme, DARK),
};
