import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useCallback, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { useSettled } from "@/hooks/use-settled";
import { WhileInView } from "./WhileInView";

interface Props<T> extends Pick<FlashListProps<T>, "ListHeaderComponent" | "onEndReached"> {
  rows: readonly T[];
  /** While this stays the same function, a row that did not change is not drawn again. */
  renderRow(row: T): React.ReactElement;
  empty: ReactNode;
  /** The list goes back to its top when this changes. */
  subject?: unknown;
}

const PIXELS_AHEAD = 250;
const FIRST_PAINT_MS = 200;
const UNANCHORED = { disabled: true };
const idOf = ({ id }: { id: string }): string => id;

/**
 * The app's one list. It draws only the rows in view, however many there are. Never give it rows
 * from `useDeferredValue` or a transition: FlashList crashes when React abandons a render.
 */
export function RowList<T extends { id: string }>({
  rows,
  renderRow,
  empty,
  subject,
  ...list
}: Props<T>): ReactNode {
  const ref = useRef<FlashListRef<T>>(null);
  useEffect(() => ref.current?.scrollToTop({ animated: false }), [subject]);
  // The rows in view come first. Those just beyond it follow a moment later.
  const drawDistance = useSettled(PIXELS_AHEAD, FIRST_PAINT_MS, 0);
  const renderItem = useCallback(({ item }: { item: T }) => renderRow(item), [renderRow]);

  if (rows.length === 0) return empty;
  return (
    <WhileInView>
      <FlashList
        ref={ref}
        tabIndex={0}
        data={rows}
        drawDistance={drawDistance}
        keyExtractor={idOf}
        renderItem={renderItem}
        ItemSeparatorComponent={Hairline}
        maintainVisibleContentPosition={UNANCHORED}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...list}
      />
    </WhileInView>
  );
}

function Hairline(): ReactNode {
  return <Divider />;
}

const styles = StyleSheet.create({
  // The last row can scroll clear of the floating button.
  content: { paddingBottom: 88 },
});
