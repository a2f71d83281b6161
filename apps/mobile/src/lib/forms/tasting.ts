import { ratingField } from "@kratje/schemas";
import type { TFunction } from "i18next";
import { z } from "zod";
import type { Formats } from "../formats";
import { asDay, asNote, optional, required } from "./inputs";

export const tastingFormSchema = (t: TFunction, formats: Formats, today: string) =>
  z
    .object({
      rating: ratingField.nullable(),
      note: optional(asNote(t)),
      day: required(asDay(t, formats, "start")).refine(
        (day) => day <= today,
        t("tasting.inFuture"),
      ),
    })
    .refine(({ rating, note }) => (rating ?? note) !== null, {
      path: ["note"],
      message: t("tasting.blank"),
    });
