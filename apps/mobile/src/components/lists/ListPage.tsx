import { dotted } from "@kratje/rules/display/dotted";
import type { ListedBeer } from "@kratje/rules/listing";
import type { ListName } from "@kratje/schemas";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKratjeSelector } from "@/store";
import { useKratjeTheme } from "@/styles/themed";
import { RowList } from "../RowList";
import { EmptyList } from "./EmptyList";
import { ListRow } from "./ListRow";
import { ListStrip } from "./ListStrip";
import type { BeerList } from "./split-by-list";

const renderBeer = (beer: ListedBeer): ReactElement => <ListRow beer={beer} />;

export const ListPage = memo(function ListPage({
  list,
  content,
}: {
  list: ListName;
  content: BeerList;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useKratjeTheme().lists[list];
  const subject = useKratjeSelector(({ view }) => JSON.stringify([view.filter, view.order]));
  const { rows, beers, bottles } = content;
  const totals = dotted(
    t("common.beers", { count: beers }),
    list === "stock" && t("common.bottles", { count: bottles }),
  );

  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      {beers > 0 && <ListStrip colors={colors} text={totals} rows={rows} />}
      <RowList
        rows={rows}
        subject={subject}
        renderRow={renderBeer}
        empty={<EmptyList list={list} />}
      />
    </View>
  );
});

const styles = StyleSheet.create({ page: { flex: 1 } });
