import type { ListedBeer } from "@kratje/rules/listing";
import { router } from "expo-router";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useBeerSearch } from "@/hooks/use-beer-search";
import { useKratjeSelector } from "@/store";
import { useKratjeTheme } from "@/styles/themed";
import { ActionButton } from "../ActionButton";
import { RowList } from "../RowList";
import { ListRow } from "./ListRow";
import { ListStrip } from "./ListStrip";
import { NoMatches } from "./NoMatches";
import { NothingPasses } from "./NothingPasses";
import { useRefinement } from "./use-refinement";

const renderBeer = (beer: ListedBeer): ReactElement => <ListRow beer={beer} withList />;

export function SearchResults(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useKratjeTheme();
  const { typed, list, filter, order } = useKratjeSelector(({ view }) => view);
  const search = useBeerSearch(typed);
  const { refine } = useRefinement();
  const rows = useMemo(() => refine(search.rows), [refine, search.rows]);
  const count = rows.length;
  const addIt = (): void =>
    router.navigate({ pathname: "/beers/new", params: { name: search.query, list } });

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
      {count > 0 && (
        <ListStrip
          rows={rows}
          text={t(search.corrected ? "lists.foundNear" : "lists.found", { count })}
        />
      )}
      <RowList
        rows={rows}
        subject={JSON.stringify([search.query, filter, order])}
        renderRow={renderBeer}
        empty={
          search.rows.length > 0 ? (
            <NothingPasses />
          ) : (
            <NoMatches search={search}>
              <ActionButton tone="side" icon="plus" label={t("lists.addAsNew")} onPress={addIt} />
            </NoMatches>
          )
        }
      />
    </View>
  );
}
