import { totalBottles } from "@kratje/rules/counts";
import { dotted } from "@kratje/rules/display/dotted";
import type { ListedBeer } from "@kratje/rules/listing";
import type { Overview } from "@kratje/rules/overview";
import { firstBestBefore, usualOrder } from "@kratje/rules/sorting";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { useKratjeTheme } from "@/styles/themed";
import { ActionButton } from "../ActionButton";
import { Badge } from "../Badge";
import { RowPanel } from "../Panel";
import { Row } from "../Row";
import { Section } from "../Section";
import { useShowList } from "./use-show-list";

const MOST_SHOWN = 3;
const URGENT_DAYS = 14;

function DueBadge({ beer, today }: { beer: ListedBeer; today: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useKratjeTheme();
  const formats = useFormats();
  const due = firstBestBefore(beer) ?? today;
  const count = differenceInCalendarDays(parseISO(due), parseISO(today));
  const text =
    count < 0
      ? formats.day(due)
      : count === 0
        ? t("overview.today")
        : t("overview.days", { count });

  return count <= URGENT_DAYS ? (
    <Badge text={text} ink={colors.onErrorContainer} ground={colors.errorContainer} />
  ) : (
    <Badge text={text} />
  );
}

interface Props {
  timing: keyof Overview["timely"];
  beers: ListedBeer[];
  today: string;
}

export function TimelyBeers({ timing, beers, today }: Props): ReactNode {
  const { t } = useTranslation();
  const showList = useShowList();
  if (beers.length === 0) return null;

  const whereAndHowMany = ({ batches }: ListedBeer): string =>
    dotted(
      ...new Set(batches.map(({ place }) => t(`batch.places.${place}`))),
      t("common.bottles", { count: totalBottles(batches) }),
    );

  return (
    <Section title={t(`overview.timely.${timing}`)}>
      <RowPanel>
        {beers.slice(0, MOST_SHOWN).map((beer) => (
          <Row
            key={beer.id}
            title={beer.name}
            details={[whereAndHowMany(beer)]}
            onPress={() => router.navigate(`/beers/${beer.id}`)}
          >
            {timing !== "newly_ready" && <DueBadge beer={beer} today={today} />}
          </Row>
        ))}
        {beers.length > MOST_SHOWN && (
          <ActionButton
            tone="quiet"
            label={t("common.seeAll", { count: beers.length })}
            onPress={() => showList({ filter: { timing }, order: usualOrder("best_before") })}
          />
        )}
      </RowPanel>
    </Section>
  );
}
