import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKratjeTheme } from "@/styles/themed";
import { Detail } from "../Detail";
import { IconAction } from "../IconAction";

const STARS = [1, 2, 3, 4, 5];

/** A second tap on a star halves it, and a third takes the rating away. */
export function StarPicker({
  rating,
  onChange,
}: {
  rating: number | null;
  onChange(rating: number | null): void;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useKratjeTheme();
  const stars = rating ?? 0;

  return (
    <View role="group" aria-label={t("sorting.by.rating")} style={styles.picker}>
      <View style={styles.stars}>
        {STARS.map((star) => (
          <IconAction
            key={star}
            icon={stars >= star ? "star" : stars > star - 1 ? "star-half-full" : "star-outline"}
            size={34}
            iconColor={colors.primary}
            label={t("tasting.stars", { count: star })}
            onPress={() =>
              onChange(rating === star ? star - 0.5 : rating === star - 0.5 ? null : star)
            }
          />
        ))}
      </View>
      <Detail>
        {rating === null ? t("tasting.starAdvice") : t("tasting.outOfFive", { rating })}
      </Detail>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: "center" },
  stars: { flexDirection: "row" },
});
