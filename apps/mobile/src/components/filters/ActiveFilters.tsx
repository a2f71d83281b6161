import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { useKratjeSelector } from "@/store";
import { filterChanged, viewChanged } from "@/store/view";
import { SPACE } from "@/styles/theme";
import { Pill, Pills } from "../Pill";
import { useFilterLabel } from "./use-filter-label";

function Condition({ field, value }: { field: string; value: unknown }): ReactNode {
  const dispatch = useDispatch();
  const labelOf = useFilterLabel();
  return (
    <Pill
      filled
      role="checkbox"
      icon="close"
      label={labelOf({ [field]: value })}
      onPress={() => dispatch(filterChanged({ [field]: undefined }))}
    />
  );
}

export function ActiveFilters(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const conditions = Object.entries(useKratjeSelector(({ view }) => view.filter));
  if (conditions.length === 0) return null;

  return (
    <View style={styles.strip}>
      <Pills>
        {conditions.map(([field, value]) => (
          <Condition key={field} field={field} value={value} />
        ))}
        <Pill label={t("filters.clear")} onPress={() => dispatch(viewChanged({ filter: {} }))} />
      </Pills>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACE, paddingBottom: 6 },
});
