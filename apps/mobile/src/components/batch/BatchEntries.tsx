import { LIMITS } from "@kratje/schemas";
import { useStore } from "@tanstack/react-form";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { usePlaceSegments } from "@/hooks/use-place-segments";
import { ActionButton } from "../ActionButton";
import { Panel } from "../Panel";
import { ShelfEntry } from "./ShelfEntry";
import { SizeEntry } from "./SizeEntry";
import type { BatchFormApi } from "./use-batch-form";

const USUAL_COUNTS = [1, 4, 6, 12, 24];

export function BatchEntries({ form }: { form: BatchFormApi }): ReactNode {
  const { t } = useTranslation();
  const places = usePlaceSegments();
  const { shelf, drink_from, note } = form.state.values;
  const place = useStore(form.store, ({ values }) => values.place);
  const [unfolded, setUnfolded] = useState(Boolean(shelf || drink_from || note));

  return (
    <Panel>
      <form.AppField name="count">
        {({ CountEntry }) => (
          <CountEntry
            label={t("batch.count")}
            min={0}
            max={LIMITS.count}
            shortcuts={USUAL_COUNTS}
          />
        )}
      </form.AppField>
      <form.AppField name="size_ml">{() => <SizeEntry />}</form.AppField>
      <form.AppField name="place">
        {({ ChoiceEntry }) => <ChoiceEntry label={t("batch.place")} segments={places} />}
      </form.AppField>
      <form.AppField name="year">
        {({ TextEntry }) => <TextEntry label={t("batch.year")} inputMode="numeric" />}
      </form.AppField>
      <form.AppField name="best_before">
        {({ DayEntry }) => <DayEntry label={t("batch.bestBefore")} edge="end" />}
      </form.AppField>
      <View style={styles.price}>
        <View style={styles.amount}>
          <form.AppField name="price_cents">
            {({ TextEntry }) => <TextEntry label={t("batch.price")} inputMode="decimal" />}
          </form.AppField>
        </View>
        <form.AppField name="currency">{({ CurrencyEntry }) => <CurrencyEntry />}</form.AppField>
      </View>
      {unfolded ? (
        <>
          <form.AppField name="shelf">{() => <ShelfEntry place={place} />}</form.AppField>
          <form.AppField name="drink_from">
            {({ DayEntry }) => <DayEntry label={t("batch.drinkFrom")} edge="start" />}
          </form.AppField>
          <form.AppField name="note">
            {({ TextEntry }) => <TextEntry label={t("batch.note")} multiline />}
          </form.AppField>
        </>
      ) : (
        <ActionButton
          tone="quiet"
          icon="chevron-down"
          label={t("batch.moreDetails")}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  price: { flexDirection: "row", gap: 8 },
  amount: { flex: 1 },
});
