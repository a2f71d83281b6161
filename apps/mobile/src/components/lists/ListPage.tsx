import type { ListedBeer } from "@kratje/client/queries/listing";
import type { ListName } from "@kratje/schemas";
import { router } from "expo-router";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useKratjeSelector } from "@/store";
import { selectLists } from "@/store/listing";
import { dotted } from "@/lib/dotted";
import { LIST_ICONS } from "@/styles/icons";
import { useKratjeTheme } from "@/styles/themed";
import { ActionButton } from "../ActionButton";
import { BeerRow } from "../beer/BeerRow";
import { RowList } from "../RowList";
import { Signpost } from "../Signpost";
import { Strip } from "../Strip";

const renderBeer = (beer: ListedBeer): ReactElement => <BeerRow beer={beer} />;

export const ListPage = memo(function ListPage({ list }: { list: ListName }): ReactNode {
  const { t } = useTranslation();
  const colors = useKratjeTheme().lists[list];
  const { rows, beers, bottles } = useKratjeSelector(selectLists)[list];
  const goTo = (pathname: string) => () => router.navigate({ pathname, params: { list } });

  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      {beers > 0 && (
        <Strip
          colors={colors}
          text={dotted(
            t("common.beers", { count: beers }),
            list === "stock" && t("common.bottles", { count: bottles }),
          )}
        />
      )}
      <RowList
        rows={rows}
        renderRow={renderBeer}
        empty={
          <Signpost icon={LIST_ICONS[list]} colors={colors} title={t("lists.empty")}>
            <ActionButton
              icon="barcode-scan"
              label={t("lists.scanBottle")}
              onPress={goTo("/scan")}
            />
            <ActionButton
              tone="quiet"
              label={t("lists.addManually")}
              onPress={goTo("/beers/new")}
            />
          </Signpost>
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({ page: { flex: 1 } });
