import type { ListName } from "@kratje/schemas";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useKratjeSelector } from "@/store";
import { selectIsFiltered } from "@/store/view";
import { LIST_ICONS } from "@/styles/icons";
import { useKratjeTheme } from "@/styles/themed";
import { ActionButton } from "../ActionButton";
import { Signpost } from "../Signpost";
import { NothingPasses } from "./NothingPasses";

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
