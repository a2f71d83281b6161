import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { AboutSection } from "@/components/settings/AboutSection";
import { ExportSection } from "@/components/settings/ExportSection";
import { PreferenceSections } from "@/components/settings/PreferenceSections";

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.title")}>
      <ScrollBody>
        <PreferenceSections />
        <ExportSection />
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}
