import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "./ActionButton";
import { Screen } from "./Screen";
import { Signpost } from "./Signpost";

export function Missing(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Signpost
        icon="glass-mug-variant-off"
        title={t("common.missing")}
        text={t("common.missingAdvice")}
      >
        <ActionButton label={t("common.toLists")} onPress={() => router.dismissTo("/")} />
      </Signpost>
    </Screen>
  );
}
