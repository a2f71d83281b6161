import type { ReactNode } from "react";
import { FullWidth } from "./FullWidth";
import { Row, type RowProps } from "./Row";
import { Sheet } from "./Sheet";

interface Props {
  title: string;
  subtitle?: string;
  /** False stands for an item that doesn't apply. */
  items: (RowProps | false)[];
  onClose(): void;
}

export function MenuSheet({ items, ...sheet }: Props): ReactNode {
  const choose = (item: RowProps): void => {
    sheet.onClose();
    item.onPress?.();
  };
  return (
    <Sheet {...sheet}>
      <FullWidth>
        {items.map(
          (item, index) => item && <Row key={index} {...item} onPress={() => choose(item)} />,
        )}
      </FullWidth>
    </Sheet>
  );
}
