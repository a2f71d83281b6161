import type { ListedBeer } from "@kratje/rules/listing";
import { overviewOf } from "@kratje/rules/overview";
import { router } from "expo-router";
import { memo, type ReactNode, useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "@/hooks/use-today";
import { ActionButton } from "../ActionButton";
import { ScrollBody } from "../ScrollBody";
import { Signpost } from "../Signpost";
import { MonthChart } from "./MonthChart";
import { ShareChart } from "./ShareChart";
import { TimelyBeers } from "./TimelyBeers";
import { TopRated } from "./TopRated";
import { Totals } from "./Totals";

export const OverviewPage = memo(function OverviewPage({
  beers,
}: {
  beers: ListedBeer[];
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const overview = useMemo(() => overviewOf(beers, today), [beers, today]);
  // What lies below the first screenful is drawn a moment later.
  const whole = useDeferredValue(true, false);

  if (beers.length === 0) {
    return (
      <Signpost
        icon="chart-box-outline"
        title={t("overview.empty")}
        text={t("overview.emptyAdvice")}
      >
        <ActionButton
          icon="barcode-scan"
          label={t("lists.scanBottle")}
          onPress={() => router.navigate("/scan")}
        />
      </Signpost>
    );
  }
  return (
    <ScrollBody>
      <Totals {...overview} />
      {(["due_soon", "past", "newly_ready"] as const).map((timing) => (
        <TimelyBeers key={timing} timing={timing} beers={overview.timely[timing]} today={today} />
      ))}
      {whole && (
        <>
          <ShareChart title={t("overview.byPlace")} field="place" shares={overview.byPlace} />
          <ShareChart title={t("overview.byStyle")} field="style" shares={overview.byStyle} />
          <ShareChart title={t("overview.byYear")} field="year" shares={overview.byYear} />
          <MonthChart today={today} />
          <TopRated beers={overview.topRated} />
        </>
      )}
    </ScrollBody>
  );
});
