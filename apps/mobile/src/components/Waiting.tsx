import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useNoticeable } from "@/hooks/use-noticeable";
import { useKratjeTheme } from "@/styles/themed";

export function Waiting(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useKratjeTheme();
  const animating = useNoticeable(true);
  return (
    <ActivityIndicator
      size="large"
      animating={animating}
      color={colors.primary}
      aria-label={t("common.loading")}
      style={styles.middle}
    />
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, padding: 24 } });
