import type { Choices } from "@kratje/rules/import/choices";
import type { Source } from "@kratje/rules/import/layout";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useListSegments } from "@/hooks/use-list-segments";
import { usePlaceSegments } from "@/hooks/use-place-segments";
import { CurrencyButton } from "../form/CurrencyButton";
import { Panel } from "../Panel";
import { Pill, Pills } from "../Pill";
import { Section } from "../Section";
import { Segments } from "../Segments";

interface Props {
  source: Source;
  choices: Choices;
  /** Only these make a difference for this file. */
  used: ReadonlySet<keyof Choices>;
  onChange(change: Partial<Choices>): void;
}

const SIZES = [250, 300, 330, 355, 375, 440, 473, 500, 650, 750];

export function ChoicesPanel({ source, choices, used, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const places = usePlaceSegments();
  const lists = useListSegments().filter(
    ({ value }) => source !== "untappd_list" || value !== "done",
  );
  if ([...used].every((choice) => choice === "dayOrder")) return null;

  return (
    <Section title={t("importing.silent")}>
      <Panel>
        {used.has("list") && (
          <Section title={t("beer.list")}>
            <Segments
              segments={lists}
              value={choices.list}
              onChange={(list) => onChange({ list })}
            />
          </Section>
        )}
        {used.has("size_ml") && (
          <Section title={t("batch.size")}>
            <Pills>
              {SIZES.map((size_ml) => (
                <Pill
                  key={size_ml}
                  role="radio"
                  label={String(size_ml)}
                  filled={size_ml === choices.size_ml}
                  onPress={() => onChange({ size_ml })}
                />
              ))}
            </Pills>
          </Section>
        )}
        {used.has("place") && (
          <Section title={t("batch.place")}>
            <Segments
              segments={places}
              value={choices.place}
              onChange={(place) => onChange({ place })}
            />
          </Section>
        )}
        {used.has("currency") && (
          <Section title={t("form.currency")}>
            <CurrencyButton
              value={choices.currency}
              onChange={(currency) => onChange({ currency })}
            />
          </Section>
        )}
      </Panel>
    </Section>
  );
}
