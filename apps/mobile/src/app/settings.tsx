import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { AboutSection } from "@/components/settings/AboutSection";
import { AccountSection } from "@/components/settings/AccountSection";
import { ExportSection } from "@/components/settings/ExportSection";
import { PreferenceSections } from "@/components/settings/PreferenceSections";
import { SyncSection } from "@/components/settings/SyncSection";
import { useSessionId } from "@/hooks/use-session-id";

export default function SettingsRoute(): ReactNode {
  const { t } = useTranslation();
  const signedIn = useSessionId() !== null;
  return (
    <Screen title={t("settings.title")}>
      <ScrollBody>
        {signedIn && <SyncSection />}
        <AccountSection />
        <PreferenceSections />
        <ExportSection />
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}
