import { totalBottles } from "@kratje/rules/counts";
import { dotted } from "@kratje/rules/display/dotted";
import { wishTest } from "@kratje/rules/own-beers";
import type { SharedBeer } from "@kratje/schemas";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormats } from "@/contexts/language-context";
import { amountAndPrice, styleAndAbv } from "@/lib/describe";
import { useKratjeSelector } from "@/store";
import { selectBeers } from "@/store/listing";
import { LIST_ICONS } from "@/styles/icons";
import { SPACE } from "@/styles/theme";
import { useKratjeTheme } from "@/styles/themed";
import { Badge } from "../Badge";
import { BottleBadge } from "../beer/BottleBadge";
import { ListChip } from "../beer/ListChip";
import { Row } from "../Row";
import { RowList } from "../RowList";
import { Signpost } from "../Signpost";
import { Strip } from "../Strip";

function SharedRow({ beer, wished }: { beer: SharedBeer; wished: boolean }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { wish } = useKratjeTheme().lists;
  const { batches } = beer;
  const amounts = (batches ?? []).map((batch) => amountAndPrice(batch, formats));

  return (
    <View style={wished && { backgroundColor: wish.page }}>
      <Row title={beer.name} details={[beer.brewery, styleAndAbv(beer, formats), ...amounts]}>
        <View style={styles.badges}>
          <ListChip list={beer.list} />
          {batches && beer.list === "stock" && (
            <BottleBadge count={totalBottles(batches)} list="stock" />
          )}
        </View>
      </Row>
      {wished && (
        <View style={styles.mark}>
          <Badge
            icon={LIST_ICONS.wish}
            text={t("beer.owned.wish")}
            ink={wish.ink}
            ground={wish.badge}
          />
        </View>
      )}
    </View>
  );
}

/** Someone else's beers. Which of them the user wishes for is worked out here, and never sent. */
export function SharedBeers({ beers }: { beers: SharedBeer[] }): ReactNode {
  const { t } = useTranslation();
  const own = useKratjeSelector(selectBeers);
  const rows = useMemo(() => {
    const isWanted = wishTest(own);
    return beers.map((beer, index) => ({ id: String(index), beer, wished: isWanted(beer) }));
  }, [beers, own]);
  const count = rows.filter(({ wished }) => wished).length;

  return (
    <>
      <Strip
        text={dotted(
          t("joining.readOnly"),
          t("common.beers", { count: rows.length }),
          count > 0 && t("joining.wished", { count }),
        )}
      />
      <RowList
        rows={rows}
        renderRow={(row) => <SharedRow {...row} />}
        empty={<Signpost icon="folder-outline" title={t("groups.empty")} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: "flex-end", gap: 4 },
  mark: { alignItems: "flex-start", marginTop: -4, paddingHorizontal: SPACE, paddingBottom: 10 },
});
