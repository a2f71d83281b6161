import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { Activity, type ReactNode, useCallback, useEffect, useRef } from "react";
import { Platform, StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import { WhileInView } from "./WhileInView";

interface Props<T> extends Pick<FlashListProps<T>, "ListHeaderComponent" | "onEndReached"> {
  rows: readonly T[];
  /** While this stays the same function, a row that did not change is not drawn again. */
  renderRow(row: T): React.ReactElement;
  empty: ReactNode;
  /** The list goes back to its top when this changes. */
  subject?: unknown;
}

const UNANCHORED = { disabled: true };
const idOf = ({ id }: { id: string }): string => id;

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
  const renderItem = useCallback(({ item }: { item: T }) => renderRow(item), [renderRow]);
  // A browser gives a covered screen no size, so FlashList would find that all its rows fit in view.
  const measurable = useIsFocused() || Platform.OS !== "web";

  if (rows.length === 0) return empty;
  return (
    <Activity mode={measurable ? "visible" : "hidden"}>
      <WhileInView>
        <FlashList
          ref={ref}
          data={rows}
          keyExtractor={idOf}
          renderItem={renderItem}
          ItemSeparatorComponent={Hairline}
          maintainVisibleContentPosition={UNANCHORED}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          {...list}
        />
      </WhileInView>
    </Activity>
  );
}

function Hairline(): ReactNode {
  return <Divider />;
}

const styles = StyleSheet.create({
  // The last row can scroll clear of the floating button.
  content: { paddingBottom: 88 },
});
