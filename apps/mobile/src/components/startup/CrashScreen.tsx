import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Standstill } from "./Standstill";

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Standstill
      error={error}
      icon="alert-circle-outline"
      title={t("startup.crashed")}
      text={t("startup.crashedAdvice")}
      onRetry={() => void retry()}
    />
  );
}
