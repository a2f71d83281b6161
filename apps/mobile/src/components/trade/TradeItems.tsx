import type { TradeItem } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { bestBefore, breweryAndStyle, sizeAndYear } from "@/lib/describe";
import { BottleBadge } from "../beer/BottleBadge";
import { IconAction } from "../IconAction";
import { RowPanel } from "../Panel";
import { Row } from "../Row";
import { Section } from "../Section";

interface Props {
  title: string;
  items: TradeItem[];
  onRemove?(index: number): void;
}

export function TradeItems({ title, items, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  if (items.length === 0) return null;

  return (
    <Section title={title}>
      <RowPanel>
        {items.map((item, index) => (
          <Row
            key={index}
            title={item.name}
            details={[
              breweryAndStyle(item, formats),
              sizeAndYear(item, formats),
              bestBefore(item, formats, t),
            ]}
            action={
              onRemove && (
                <IconAction
                  icon="close"
                  label={t("trade.leaveOut", { name: item.name })}
                  onPress={() => onRemove(index)}
                />
              )
            }
          >
            <BottleBadge count={item.quantity} />
          </Row>
        ))}
      </RowPanel>
    </Section>
  );
}
