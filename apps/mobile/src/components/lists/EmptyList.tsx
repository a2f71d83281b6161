import type { ListName } from "@kratje/schemas";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";
import { useKratjeSelector } from "@/store";
import { selectListingComplete } from "@/store/listing";
import { selectIsFiltered, viewChanged } from "@/store/view";
import { LIST_ICONS } from "@/styles/icons";
import { useKratjeTheme } from "@/styles/themed";
import { ActionButton } from "../ActionButton";
import { Signpost } from "../Signpost";
import { Waiting } from "../Waiting";

export function NothingPasses(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  if (!useKratjeSelector(selectListingComplete)) return <Waiting />;
  return (
    <Signpost icon="tune-variant" title={t("filters.nothing")}>
      <ActionButton
        tone="side"
        label={t("filters.showAll")}
        onPress={() => dispatch(viewChanged({ filter: {} }))}
      />
    </Signpost>
  );
}

export function EmptyList({ list }: { list: ListName }): ReactNode {
  const { t } = useTranslation();
  const colors = useKratjeTheme().lists[list];
  const filtered = useKratjeSelector(selectIsFiltered);
  const goTo = (pathname: string) => () => router.navigate({ pathname, params: { list } });

  if (filtered) return <NothingPasses />;
  return (
    <Signpost icon={LIST_ICONS[list]} colors={colors} title={t("lists.empty")}>
      <ActionButton icon="barcode-scan" label={t("lists.scanBottle")} onPress={goTo("/scan")} />
      <ActionButton tone="quiet" label={t("lists.addManually")} onPress={goTo("/beers/new")} />
      <ActionButton
        tone="quiet"
        label={t("lists.import")}
        onPress={() => router.navigate("/import")}
      />
    </Signpost>
  );
}
