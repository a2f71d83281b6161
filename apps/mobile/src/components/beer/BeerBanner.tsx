import { totalBottles } from "@kratje/rules/counts";
import type { Batch, Beer } from "@kratje/schemas";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useFormats } from "@/contexts/language-context";
import { breweryAndStyle } from "@/lib/describe";
import { TAKE_OUT_ICON } from "@/styles/icons";
import { SPACE } from "@/styles/theme";
import { useKratjeTheme } from "@/styles/themed";
import { ActionButton } from "../ActionButton";
import { ButtonRow } from "../ButtonRow";
import { Detail } from "../Detail";
import { RatingBadge } from "../tasting/RatingBadge";
import { ListChip } from "./ListChip";

interface Props {
  beer: Beer;
  batches: Batch[];
  rating: number | null;
  onTakeOut(): void;
}

export function BeerBanner({ beer, batches, rating, onTakeOut }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { ink, tint } = useKratjeTheme().lists[beer.list];
  const count = totalBottles(batches);

  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      <View style={styles.label}>
        <View style={styles.status}>
          <ListChip list={beer.list} onTint />
          {beer.list === "stock" && (
            <Text variant="titleSmall" testID="stock-total" style={{ color: ink }}>
              {t("common.bottles", { count })}
            </Text>
          )}
          <RatingBadge rating={rating} />
        </View>
        <Text variant="headlineMedium" role="heading" selectable>
          {beer.name}
        </Text>
        <Detail>{breweryAndStyle(beer, formats)}</Detail>
      </View>
      <ButtonRow>
        <ActionButton
          grow
          icon={TAKE_OUT_ICON}
          label={t("takeOut.title")}
          disabled={count === 0}
          onPress={onTakeOut}
        />
        <ActionButton
          grow
          icon="plus"
          tone={count === 0 ? "main" : "side"}
          label={t("batch.add")}
          onPress={() => router.navigate(`/beers/${beer.id}/batches/new`)}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 14, padding: SPACE },
  label: { gap: 3 },
  status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 10 },
});
