import { type ListName, LISTS } from "@kratje/schemas";
import { memo, type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { useServices } from "@/contexts/services-context";
import { useSettled } from "@/hooks/use-settled";
import { useKratjeSelector } from "@/store";
import { viewChanged } from "@/store/view";
import { ListHeaders } from "./ListHeaders";
import { ListPage } from "./ListPage";
import { splitByList } from "./split-by-list";
import { useRefinement } from "./use-refinement";

const FOLLOW_MS = 150;

/** `covered` while search results lie over it. It keeps its place under them. */
export const ListPager = memo(function ListPager({ covered }: { covered: boolean }): ReactNode {
  const { Pager } = useServices();
  const dispatch = useDispatch();
  const current = useKratjeSelector(({ view }) => view.list);
  const { beers, openingTotals } = useKratjeSelector(({ listing }) => listing);
  const { filtered, refine } = useRefinement();
  const lists = useMemo(
    () => splitByList(refine(beers), filtered ? null : openingTotals),
    [beers, filtered, openingTotals, refine],
  );
  // The pages out of view follow once the one in view is on screen.
  const laterLists = useSettled<typeof lists | null>(lists, FOLLOW_MS, null);
  const show = (list: ListName = current): void => void dispatch(viewChanged({ list }));

  return (
    <View style={styles.fill} collapsable={false} aria-hidden={covered}>
      <ListHeaders lists={lists} current={current} onSelect={show} />
      <Pager page={LISTS.indexOf(current)} onPageChange={(page) => show(LISTS[page])}>
        {LISTS.map((list) => {
          const content = (list === current ? lists : laterLists)?.[list];
          return (
            <View key={list} style={styles.page} collapsable={false} aria-hidden={list !== current}>
              {content && <ListPage list={list} content={content} />}
            </View>
          );
        })}
      </Pager>
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 }, page: { width: "100%", height: "100%" } });
