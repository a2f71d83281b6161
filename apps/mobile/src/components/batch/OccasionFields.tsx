import type { Occasion } from "@kratje/client/edits/bottles";
import { LIMITS, TAKE_OUT_REASONS } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../ActionButton";
import { OutlinedInput } from "../form/OutlinedInput";
import { Segments } from "../Segments";
import { StarPicker } from "../tasting/StarPicker";

/** Folded away, so that a plain take-out stays one tap. */
export function OccasionFields({
  occasion,
  onChange,
}: {
  occasion: Occasion;
  onChange(occasion: Occasion): void;
}): ReactNode {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  if (!unfolded)
    return (
      <ActionButton
        tone="quiet"
        icon="chevron-down"
        label={t("takeOut.occasion")}
        onPress={() => setUnfolded(true)}
      />
    );

  return (
    <>
      <Segments
        segments={TAKE_OUT_REASONS.map((value) => ({
          value,
          label: t(`takeOut.reasons.${value}`),
        }))}
        value={occasion.reason}
        onChange={(reason) => onChange({ ...occasion, reason })}
      />
      <StarPicker
        rating={occasion.rating}
        onChange={(rating) => onChange({ ...occasion, rating })}
      />
      <OutlinedInput
        label={t("tasting.note")}
        multiline
        maxLength={LIMITS.noteLength}
        onChangeText={(note) => onChange({ ...occasion, note })}
      />
    </>
  );
}
