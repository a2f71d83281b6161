import { dotted } from "@kratje/rules/display/dotted";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { sizeAndYear } from "@/lib/describe";
import { BottleBadge } from "../beer/BottleBadge";
import { IconAction } from "../IconAction";
import { Row } from "../Row";
import type { BatchToCount } from "./use-batches-at";

interface Props extends BatchToCount {
  counted: number | undefined;
  onTally(counted: number | null): void;
  onCorrect(): void;
}

export function TallyRow({ beer, batch, counted, onTally, onCorrect }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const checked = counted !== undefined;
  const differs = checked && counted !== batch.count;

  return (
    <Row
      title={beer.name}
      details={[
        beer.brewery,
        dotted(sizeAndYear(batch, formats), batch.shelf),
        differs ? t("stockTake.expected", { count: batch.count }) : null,
      ]}
      choice={{ role: "checkbox", checked }}
      action={
        <IconAction
          icon="pencil-outline"
          label={t("stockTake.correct", { name: beer.name })}
          onPress={onCorrect}
        />
      }
      onPress={() => onTally(checked ? null : batch.count)}
    >
      <BottleBadge count={counted ?? batch.count} list={beer.list} />
    </Row>
  );
}
