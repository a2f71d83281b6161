import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

interface Props<T> extends Pick<FlashListProps<T>, "ListHeaderComponent" | "onEndReached"> {
  rows: readonly T[];
  renderRow(row: T): React.ReactElement;
  empty: ReactNode;
  /** The list goes back to its top when this changes. */
  subject?: unknown;
}

const UNANCHORED = { disabled: true };

/** The app's one list. It draws only the rows in view, however many there are. */
export function RowList<T extends { id: string }>({
  rows,
  renderRow,
  empty,
  subject,
  ...list
}: Props<T>): ReactNode {
  const ref = useRef<FlashListRef<T>>(null);
  useEffect(() => ref.current?.scrollToTop({ animated: false }), [subject]);

  if (rows.length === 0) return empty;
  return (
    <FlashList
      ref={ref}
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => renderRow(item)}
      ItemSeparatorComponent={Hairline}
      maintainVisibleContentPosition={UNANCHORED}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...list}
    />
  );
}

function Hairline(): ReactNode {
  return <Divider />;
}

const styles = StyleSheet.create({
  // The last row can scroll clear of the floating button.
  content: { paddingBottom: 88 },
});
