import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { goBack } from "@/lib/go-back";
import { IconAction } from "./IconAction";

interface Props {
  title?: string;
  actions?: ReactNode;
  back: boolean;
}

export function TopBar({ title, actions, back }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {back && <IconAction icon="arrow-left" label={t("common.back")} onPress={goBack} />}
      <View style={back ? styles.title : styles.tabTitle}>
        {title ? (
          <Text variant="titleLarge" role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      <View style={[styles.actions, !back && styles.yielding]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", minHeight: 58, padding: 4 },
  title: { flex: 1, paddingHorizontal: 4 },
  // A tab's name is one word, so it is the button beside it that wraps.
  tabTitle: { flexGrow: 1, paddingLeft: 12 },
  actions: { flexDirection: "row" },
  yielding: { flexShrink: 1 },
});
