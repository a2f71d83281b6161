import type { ListedBeer } from "@kratje/client/queries/listing";
import type { ListName } from "@kratje/schemas";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useBeerSearch } from "@/hooks/use-beer-search";
import { useKratjeTheme } from "@/styles/themed";
import { ActionButton } from "../ActionButton";
import { BeerRow } from "../beer/BeerRow";
import { RowList } from "../RowList";
import { Strip } from "../Strip";
import { NoMatches } from "./NoMatches";

const renderBeer = (beer: ListedBeer): ReactElement => <BeerRow beer={beer} withList />;

/** `list` is where a beer goes that is added from here. */
export function SearchResults({ typed, list }: { typed: string; list: ListName }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useKratjeTheme();
  const search = useBeerSearch(typed);
  const count = search.rows.length;

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surface }]}>
      {count > 0 && (
        <Strip text={t(search.corrected ? "lists.foundNear" : "lists.found", { count })} />
      )}
      <RowList
        rows={search.rows}
        subject={search.query}
        renderRow={renderBeer}
        empty={
          <NoMatches search={search}>
            <ActionButton
              tone="side"
              icon="plus"
              label={t("lists.addAsNew")}
              onPress={() =>
                router.navigate({ pathname: "/beers/new", params: { name: search.query, list } })
              }
            />
          </NoMatches>
        }
      />
    </View>
  );
}
