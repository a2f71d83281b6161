import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import PagerView, { type PagerViewOnPageSelectedEvent } from "react-native-pager-view";
import type { PagerProps } from "./services";

export function NativePager({ page, onPageChange, children }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const [initialPage] = useState(page);
  // PagerView keeps its own position. Knowing it stops a swipe and a tap from echoing each other.
  const nativePage = useRef(page);

  useEffect(() => {
    if (page === nativePage.current) return;
    nativePage.current = page;
    pager.current?.setPage(page);
  }, [page]);

  function followSwipe({ nativeEvent: { position } }: PagerViewOnPageSelectedEvent): void {
    if (position === nativePage.current) return;
    nativePage.current = position;
    onPageChange(position);
  }

  return (
    <PagerView
      ref={pager}
      style={styles.fill}
      initialPage={initialPage}
      keyboardDismissMode="on-drag"
      onPageSelected={followSwipe}
    >
      {children.map((child, index) => (
        <View key={child.key} collapsable={false} aria-hidden={index !== page}>
          {child}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
