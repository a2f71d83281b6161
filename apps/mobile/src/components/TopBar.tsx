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
      <View style={[styles.title, !back && styles.first]}>
        {title ? (
          <Text variant="titleLarge" role="heading" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", minHeight: 58, padding: 4 },
  title: { flex: 1, paddingHorizontal: 4 },
  first: { paddingLeft: 12 },
});
