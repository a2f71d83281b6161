/** The colours of LOOK.md, for the app and the public page. */
export const LIGHT = {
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

export type Palette = typeof LIGHT;

export const DARK: Palette = {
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
