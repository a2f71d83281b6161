import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useKratjeTheme } from "@/styles/themed";

const UNNOTICED_MS = 200;

/** A spinner that holds back at first, so that a quick read doesn't flash one. */
export function Waiting(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useKratjeTheme();
  const [noticed, setNoticed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setNoticed(true), UNNOTICED_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <ActivityIndicator
      size="large"
      animating={noticed}
      color={colors.primary}
      aria-label={t("common.loading")}
      style={styles.middle}
    />
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, padding: 24 } });
