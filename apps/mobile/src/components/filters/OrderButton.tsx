import { SORT_FIELDS, type SortField, usualOrder } from "@kratje/rules/sorting";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { useDispatch } from "react-redux";
import { useKratjeSelector } from "@/store";
import { viewChanged } from "@/store/view";
import { TARGET } from "@/styles/theme";
import { MenuSheet } from "../MenuSheet";

export function OrderButton({ ink }: { ink?: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { by, descending } = useKratjeSelector(({ view }) => view.order);
  const [open, setOpen] = useState(false);
  const choose = (field: SortField) =>
    dispatch(
      viewChanged({ order: field === by ? { by, descending: !descending } : usualOrder(field) }),
    );
  const label = t(`sorting.by.${by}`);

  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={t(descending ? "sorting.descending" : "sorting.ascending", { field: label })}
        onPress={() => setOpen(true)}
      >
        <View style={styles.content}>
          <Text variant="titleSmall" style={ink !== undefined && { color: ink }}>
            {label}
          </Text>
          <Icon source={descending ? "sort-descending" : "sort-ascending"} size={17} color={ink} />
        </View>
      </TouchableRipple>
      {open && (
        <MenuSheet
          title={t("sorting.title")}
          items={SORT_FIELDS.map((field) => ({
            title: t(`sorting.by.${field}`),
            details: field === by ? [t("sorting.reverse")] : [],
            choice: { role: "radio", checked: field === by },
            onPress: () => choose(field),
          }))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: TARGET,
    paddingHorizontal: 6,
  },
});
