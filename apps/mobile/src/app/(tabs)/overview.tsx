import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OverviewPage } from "@/components/overview/OverviewPage";
import { Screen } from "@/components/Screen";
import { Waiting } from "@/components/Waiting";
import { WhileInView } from "@/components/WhileInView";
import { useKratjeSelector } from "@/store";
import { selectBeers, selectListingComplete } from "@/store/listing";

export default function OverviewRoute(): ReactNode {
  const { t } = useTranslation();
  const beers = useKratjeSelector(selectBeers);
  const complete = useKratjeSelector(selectListingComplete);
  return (
    <Screen tab title={t("overview.title")}>
      <WhileInView>{complete ? <OverviewPage beers={beers} /> : <Waiting />}</WhileInView>
    </Screen>
  );
}
