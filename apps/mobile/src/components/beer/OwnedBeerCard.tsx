import { totalBottles } from "@kratje/rules/counts";
import { dotted } from "@kratje/rules/display/dotted";
import type { Beer } from "@kratje/schemas";
import type { Href } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useBeer } from "@/hooks/use-collection";
import { LIST_ICONS } from "@/styles/icons";
import { CARD_RADIUS } from "@/styles/theme";
import { useKratjeTheme } from "@/styles/themed";
import { ActionButton } from "../ActionButton";
import { AddBottlesSheet } from "../batch/AddBottlesSheet";
import { TakeOutSheet } from "../batch/TakeOutSheet";
import { ButtonRow } from "../ButtonRow";

export function OwnedBeerCard({
  id,
  onLeave,
}: {
  id: string;
  onLeave(own: Beer, href: Href): void;
}): ReactNode {
  const { t } = useTranslation();
  const { lists } = useKratjeTheme();
  const [sheet, setSheet] = useState<"add" | "take" | null>(null);
  const found = useBeer(id).data;
  if (!found) return null;

  const { beer, batches } = found;
  const { accent, ink, tint } = lists[beer.list];
  const count = totalBottles(batches);
  const open = (): void => onLeave(beer, `/beers/${id}`);
  const startBatch = (): void => onLeave(beer, `/beers/${id}/batches/new`);
  const sheetProps = { beer, batches, onDone: open, onClose: () => setSheet(null) };

  return (
    <View style={[styles.card, { backgroundColor: tint, borderColor: accent }]}>
      <View style={styles.heading}>
        <Icon source={LIST_ICONS[beer.list]} size={28} color={ink} />
        <View style={styles.text}>
          <Text variant="titleLarge" role="heading" style={{ color: ink }}>
            {t(`beer.owned.${beer.list}`, { count })}
          </Text>
          <Text variant="bodySmall">{dotted(beer.name, beer.brewery)}</Text>
        </View>
      </View>
      <ButtonRow>
        <ActionButton grow tone="side" label={t("beer.open")} onPress={open} />
        <ActionButton
          grow
          tone={count > 0 ? "side" : "main"}
          label={t("addBottles.title")}
          onPress={batches.length > 0 ? () => setSheet("add") : startBatch}
        />
        {count > 0 && (
          <ActionButton grow label={t("takeOut.title")} onPress={() => setSheet("take")} />
        )}
      </ButtonRow>
      {sheet === "add" && <AddBottlesSheet {...sheetProps} onNewBatch={startBatch} />}
      {sheet === "take" && <TakeOutSheet {...sheetProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 14, borderRadius: CARD_RADIUS, borderWidth: 1 },
  heading: { flexDirection: "row", alignItems: "center", gap: 10 },
  text: { flex: 1 },
});
