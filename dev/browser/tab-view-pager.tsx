import { useRef, type MouseEvent, type ReactElement } from "react";
import { TabView } from "react-native-tab-view";
import type { PagerProps } from "@/device/services";

/** Stands in for react-native-pager-view. It follows a finger or a dragged mouse. */
export function TabViewPager({ page, onPageChange, children }: PagerProps): ReactElement {
  const isDragging = useRef(false);
  const routes = children.map((content, index) => ({ key: String(content.key), content, index }));

  function startDrag(): void {
    isDragging.current = true;
  }

  // A browser ends a mouse drag with a click, which would open the row under the pointer.
  function endDragAfterItsClick(): void {
    setTimeout(() => (isDragging.current = false));
  }

  function swallowClickOfDrag(click: MouseEvent): void {
    if (!isDragging.current) return;
    click.preventDefault();
    click.stopPropagation();
  }

  return (
    <div className="pager" onClickCapture={swallowClickOfDrag}>
      <TabView
        navigationState={{ index: page, routes }}
        onIndexChange={onPageChange}
        onSwipeStart={startDrag}
        onSwipeEnd={endDragAfterItsClick}
        keyboardDismissMode="on-drag"
        renderTabBar={() => null}
        renderScene={({ route }) => (
          <div className="pager-page" inert={route.index !== page}>
            {route.content}
          </div>
        )}
      />
    </div>
  );
}
