import type { CountedSpot } from "@kratje/client/cellar/device-state";
import { suggest } from "@kratje/rules/suggestions";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useAttempt } from "@/hooks/use-attempt";
import { usePlaceSegments } from "@/hooks/use-place-segments";
import { useKratjeSelector } from "@/store";
import { selectShelves } from "@/store/listing";
import { ActionButton } from "../ActionButton";
import { Intro } from "../Intro";
import { RowPanel } from "../Panel";
import { Pill, Pills } from "../Pill";
import { Row } from "../Row";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { Section } from "../Section";
import { Segments } from "../Segments";
import { useBatchesAt } from "./use-batches-at";

export function SpotChoice(): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const places = usePlaceSegments();
  const { run } = useAttempt({ asNotice: true });
  const [spot, setSpot] = useState<CountedSpot>({ place: "stash" });
  const shelves = suggest(
    useKratjeSelector((state) => selectShelves(state, spot.place)),
    "",
    Infinity,
  );
  const count = useBatchesAt(spot).length;
  const start = () => run(() => cellar.write((edit) => edit.remember({ stockTake: spot })));

  return (
    <Screen
      title={t("stockTake.title")}
      footer={count > 0 && <ActionButton label={t("stockTake.start", { count })} onPress={start} />}
    >
      <ScrollBody>
        <Intro icon="clipboard-check-outline" text={t("stockTake.how")} />
        <Section title={t("batch.place")}>
          <Segments segments={places} value={spot.place} onChange={(place) => setSpot({ place })} />
        </Section>
        {shelves.length > 0 && (
          <Section title={t("batch.shelf")}>
            <Pills>
              {[undefined, ...shelves].map((shelf) => (
                <Pill
                  key={shelf ?? ""}
                  role="radio"
                  label={shelf ?? t("stockTake.wholePlace")}
                  filled={shelf === spot.shelf}
                  onPress={() => setSpot({ ...spot, shelf })}
                />
              ))}
            </Pills>
          </Section>
        )}
        {count === 0 && (
          <RowPanel>
            <Row
              icon="bottle-wine-outline"
              title={t("stockTake.nothingHere")}
              details={[t("stockTake.nothingHereAdvice")]}
            />
          </RowPanel>
        )}
      </ScrollBody>
    </Screen>
  );
}
