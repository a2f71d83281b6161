import type { ListName, Place } from "@kratje/schemas";

export const BOTTLE_ICON = "bottle-wine";
export const TAKE_OUT_ICON = "glass-mug-variant";

export const LIST_ICONS: Record<ListName, string> = {
  stock: BOTTLE_ICON,
  wish: "heart",
  done: "check-bold",
};

export const PLACE_ICONS: Record<Place, string> = {
  fridge: "fridge-outline",
  stash: "archive-outline",
  rest: "package-variant-closed",
};
