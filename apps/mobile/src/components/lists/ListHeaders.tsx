import { type ListName, LISTS } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useFormats } from "@/contexts/language-context";
import { TAB_ROLE } from "@/lib/tab-role";
import { useKratjeTheme } from "@/styles/themed";
import type { BeerList } from "./split-by-list";

interface Props {
  lists: Record<ListName, BeerList>;
  current: ListName;
  onSelect(list: ListName): void;
}

export function ListHeaders({ lists, current, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const theme = useKratjeTheme();
  const formats = useFormats();

  return (
    <View role="tablist" style={styles.row}>
      {LISTS.map((list) => {
        const { accent, ink, tint } = theme.lists[list];
        const look =
          list === current
            ? { backgroundColor: tint, borderColor: accent }
            : { backgroundColor: theme.colors.surface, borderColor: theme.colors.outlineVariant };
        return (
          <TouchableRipple
            key={list}
            role={TAB_ROLE}
            aria-selected={list === current}
            style={[styles.header, look]}
            onPress={() => onSelect(list)}
          >
            <Text variant="labelLarge" style={[styles.label, { color: ink }]}>
              {`${t(`lists.name.${list}`)} ${formats.number(lists[list].beers)}`}
            </Text>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  header: { flex: 1, justifyContent: "center", minHeight: 48, padding: 4, borderBottomWidth: 3 },
  label: { textAlign: "center" },
});
