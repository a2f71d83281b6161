import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { LinkRow } from "../LinkRow";
import { RowPanel } from "../Panel";
import { Row } from "../Row";
import { Section } from "../Section";

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Section title={t("settings.about")}>
      <RowPanel>
        <LinkRow
          href="/privacy"
          icon="shield-lock-outline"
          title={t("privacy.title")}
          details={[t("privacy.summary")]}
        />
        <Row
          icon="information-outline"
          title={t("settings.version", { version: appVersion })}
          details={[t("settings.promise")]}
        />
      </RowPanel>
    </Section>
  );
}
