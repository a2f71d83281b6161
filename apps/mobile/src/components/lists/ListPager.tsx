import { type ListName, LISTS } from "@kratje/schemas";
import { memo, type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/contexts/services-context";
import { ListHeaders } from "./ListHeaders";
import { ListPage } from "./ListPage";

interface Props {
  list: ListName;
  /** Search results lie over the pager, which keeps its place under them. */
  covered: boolean;
  onListChange(list: ListName): void;
}

export const ListPager = memo(function ListPager({
  list,
  covered,
  onListChange,
}: Props): ReactNode {
  const { Pager } = useServices();
  // The pages out of view wait until the first one is on screen.
  const allPages = useDeferredValue(true, false);

  return (
    <View style={styles.fill} collapsable={false} aria-hidden={covered}>
      <ListHeaders current={list} onSelect={onListChange} />
      <Pager page={LISTS.indexOf(list)} onPageChange={(page) => onListChange(LISTS[page] ?? list)}>
        {LISTS.map((name) => (
          <View key={name} style={styles.page} collapsable={false} aria-hidden={name !== list}>
            {(allPages || name === list) && <ListPage list={name} />}
          </View>
        ))}
      </Pager>
    </View>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 }, page: { width: "100%", height: "100%" } });
