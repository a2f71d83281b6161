import type { BeerInFull } from "@kratje/client/queries/beer";
import { averageRating } from "@kratje/rules/listing";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { BatchSections } from "../batch/BatchSections";
import { TakeOutSheet } from "../batch/TakeOutSheet";
import { WaitingSubmissions } from "../catalog/WaitingSubmissions";
import { GroupChoiceSheet } from "../group/GroupChoiceSheet";
import { IconAction } from "../IconAction";
import { LinkRow } from "../LinkRow";
import { Panel, RowPanel } from "../Panel";
import { Pill, Pills } from "../Pill";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { Section } from "../Section";
import { TastingSection } from "../tasting/TastingSection";
import { BeerBanner } from "./BeerBanner";
import { BeerMenu } from "./BeerMenu";

export function BeerPage({ beer, batches, groups, tastings }: BeerInFull): ReactNode {
  const { t } = useTranslation();
  const [taking, setTaking] = useState<{ batchId?: string } | null>(null);
  const [grouping, setGrouping] = useState(false);

  return (
    <Screen
      actions={
        <>
          <IconAction
            icon="pencil-outline"
            label={t("common.edit")}
            onPress={() => router.navigate(`/beers/${beer.id}/edit`)}
          />
          <BeerMenu
            beer={beer}
            hasBatches={batches.length > 0}
            onAddToGroup={() => setGrouping(true)}
          />
        </>
      }
    >
      <ScrollBody
        banner={
          <BeerBanner
            beer={beer}
            rating={averageRating(tastings)}
            batches={batches}
            onTakeOut={() => setTaking({})}
          />
        }
      >
        <WaitingSubmissions barcode={beer.barcode} />
        <BatchSections
          beer={beer}
          batches={batches}
          onTakeOut={(batchId) => setTaking({ batchId })}
        />
        {beer.notes ? (
          <Section title={t("beer.notes")}>
            <Panel>
              <Text variant="bodyMedium" selectable>
                {beer.notes}
              </Text>
            </Panel>
          </Section>
        ) : null}
        <TastingSection beer={beer} tastings={tastings} />
        <Section title={t("groups.title")}>
          <Pills>
            {groups.map(({ id, name }) => (
              <Pill key={id} filled label={name} onPress={() => router.navigate(`/groups/${id}`)} />
            ))}
            <Pill icon="plus" label={t("groups.addTo")} onPress={() => setGrouping(true)} />
          </Pills>
        </Section>
        <RowPanel>
          <LinkRow href={`/history?beerId=${beer.id}`} icon="history" title={t("history.title")} />
        </RowPanel>
        {beer.barcode && (
          <Section title={t("beer.barcode")}>
            <Panel>
              <Text variant="bodyMedium" selectable>
                {beer.barcode}
              </Text>
            </Panel>
          </Section>
        )}
      </ScrollBody>
      {taking && (
        <TakeOutSheet beer={beer} batches={batches} {...taking} onClose={() => setTaking(null)} />
      )}
      {grouping && (
        <GroupChoiceSheet
          beerIds={[beer.id]}
          memberOf={groups}
          onClose={() => setGrouping(false)}
        />
      )}
    </Screen>
  );
}
