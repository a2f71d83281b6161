import { type ListName, type Place, USUAL_SIZE_ML } from "@kratje/schemas";
import type { DayOrder } from "../days";

/** What the user says where the file is silent. */
export interface Choices {
  list: ListName;
  size_ml: number;
  place: Place;
  currency: string;
  /** For columns that leave it in doubt. Null until the user has answered. */
  dayOrder: DayOrder | null;
}

export const DEFAULT_CHOICES: Choices = {
  list: "stock",
  size_ml: USUAL_SIZE_ML,
  place: "rest",
  currency: "EUR",
  dayOrder: null,
};
