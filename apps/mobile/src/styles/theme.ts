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

const LIGHT = {
  primary: "#1E5B45",
  onPrimary: "#FFFFFF",
  inversePrimary: "#8CD4B3",
  soft: "#D9EEE3",
  onSoft: "#14452F",
  background: "#F8F9F6",
  surface: "#FFFFFF",
  variant: "#EDF1EC",
  text: "#1A1C1A",
  muted: "#49524B",
  outline: "#666F68",
  divider: "#D9DFD9",
  error: "#B3261E",
  onError: "#FFFFFF",
  errorSoft: "#FDDAD6",
  onErrorSoft: "#7D1410",
  lists: {
    stock: {
      accent: "#E69500",
      ink: "#7A4B00",
      page: "#FFFAEF",
      tint: "#FFF3DA",
      badge: "#FFE7B8",
    },
    wish: { accent: "#2F7BD9", ink: "#14508F", page: "#F4F9FE", tint: "#E3EFFC", badge: "#CFE3FA" },
    done: { accent: "#7C8489", ink: "#474E53", page: "#F7F8F9", tint: "#ECEEF0", badge: "#DFE3E6" },
  },
};

const DARK: typeof LIGHT = {
  primary: "#8CD4B3",
  onPrimary: "#003826",
  inversePrimary: "#1E5B45",
  soft: "#214636",
  onSoft: "#B9EDD3",
  background: "#171A18",
  surface: "#202422",
  variant: "#2D332F",
  text: "#E2E4E0",
  muted: "#BFC8C0",
  outline: "#8A938B",
  divider: "#3C433E",
  error: "#FFB4AB",
  onError: "#5F1410",
  errorSoft: "#5C1F1A",
  onErrorSoft: "#FFDAD5",
  lists: {
    stock: {
      accent: "#F2A922",
      ink: "#FFC65C",
      page: "#211D13",
      tint: "#3A2B0C",
      badge: "#4A370F",
    },
    wish: { accent: "#5C9DF0", ink: "#9CC8FF", page: "#161E26", tint: "#142B45", badge: "#1B3A5D" },
    done: { accent: "#949CA2", ink: "#C5CBD0", page: "#1C1F20", tint: "#2B2F32", badge: "#393E42" },
  },
};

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

function themeFrom(base: MD3Theme, tokens: typeof LIGHT): KratjeTheme {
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
