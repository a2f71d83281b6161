import type { ListedBeer } from "@kratje/rules/listing";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RowPanel } from "../Panel";
import { Row } from "../Row";
import { Section } from "../Section";
import { RatingBadge } from "../tasting/RatingBadge";

const MOST_SHOWN = 5;

export function TopRated({ beers }: { beers: ListedBeer[] }): ReactNode {
  const { t } = useTranslation();
  if (beers.length === 0) return null;
  return (
    <Section title={t("overview.topRated")}>
      <RowPanel>
        {beers.slice(0, MOST_SHOWN).map(({ id, name, brewery, rating }) => (
          <Row
            key={id}
            title={name}
            details={[brewery]}
            onPress={() => router.navigate(`/beers/${id}`)}
          >
            <RatingBadge rating={rating} />
          </Row>
        ))}
      </RowPanel>
    </Section>
  );
}
