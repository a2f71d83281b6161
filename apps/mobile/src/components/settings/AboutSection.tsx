import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/contexts/services-context";
import { RowPanel } from "../Panel";
import { Row } from "../Row";
import { Section } from "../Section";

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  return (
    <Section title={t("settings.about")}>
      <RowPanel>
        <Row
          icon="information-outline"
          title={t("settings.version", { version: appVersion })}
          details={[t("settings.promise")]}
        />
      </RowPanel>
    </Section>
  );
}
