import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { Intro } from "@/components/Intro";
import { Panel } from "@/components/Panel";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { Section } from "@/components/Section";

export default function PrivacyRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("privacy.title")}>
      <ScrollBody>
        <Intro icon="shield-lock-outline" text={t("privacy.intro")} />
        {t("privacy.sections", { returnObjects: true }).map(({ title, facts }) => (
          <Section key={title} title={title}>
            <Panel>
              {facts.map((fact) => (
                <Text key={fact} variant="bodyMedium">
                  {fact}
                </Text>
              ))}
            </Panel>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
