import { Fragment, type PropsWithChildren, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../ActionButton";
import { FullWidth } from "../FullWidth";
import { RowPanel } from "../Panel";
import { Section } from "../Section";
import { Sheet } from "../Sheet";

interface Props<T> extends PropsWithChildren {
  title: string;
  items: readonly T[];
  renderItem(item: T): ReactNode;
}

const ON_THE_CARD = 3;
const PAGE = 50;

/** The first few of what may be thousands, with the rest in a sheet. The children go above them. */
export function Excerpt<T>({ title, items, renderItem, children }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const [inSheet, setInSheet] = useState(0);
  if (items.length === 0) return null;

  const first = (count: number): ReactNode[] =>
    items.slice(0, count).map((item, index) => <Fragment key={index}>{renderItem(item)}</Fragment>);
  const showMore = (): void => setInSheet(inSheet + PAGE);

  return (
    <Section title={title}>
      <RowPanel>
        {children}
        {first(ON_THE_CARD)}
        {items.length > ON_THE_CARD && (
          <ActionButton
            tone="quiet"
            label={t("importing.showAll", { total: items.length })}
            onPress={showMore}
          />
        )}
      </RowPanel>
      {inSheet > 0 && (
        <Sheet title={title} onClose={() => setInSheet(0)}>
          <FullWidth>{first(inSheet)}</FullWidth>
          {items.length > inSheet && (
            <ActionButton tone="side" label={t("importing.showMore")} onPress={showMore} />
          )}
        </Sheet>
      )}
    </Section>
  );
}
