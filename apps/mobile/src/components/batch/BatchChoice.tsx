import type { Batch, ListName } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormats } from "@/contexts/language-context";
import { bestBefore, placeAndShelf, sizeAndYear } from "@/lib/describe";
import { CARD_RADIUS } from "@/styles/theme";
import { themedStyles } from "@/styles/themed";
import { BottleBadge } from "../beer/BottleBadge";
import { Row } from "../Row";

interface Props {
  batches: Batch[];
  list: ListName;
  chosen: Batch | undefined;
  onChoose(batch: Batch): void;
}

export function BatchChoice({ batches, list, chosen, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t("batch.which")} style={styles.choices}>
      {batches.map((batch) => (
        <View key={batch.id} style={[styles.choice, batch === chosen && styles.chosen]}>
          <Row
            title={sizeAndYear(batch, formats)}
            details={[placeAndShelf(batch, t), bestBefore(batch, formats, t)]}
            choice={{ role: "radio", checked: batch === chosen }}
            onPress={() => onChoose(batch)}
          >
            <BottleBadge count={batch.count} list={list} />
          </Row>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  choices: { gap: 10 },
  choice: {
    overflow: "hidden",
    borderWidth: 1.5,
    borderRadius: CARD_RADIUS,
    borderColor: colors.outlineVariant,
  },
  chosen: { borderColor: colors.primary },
}));
