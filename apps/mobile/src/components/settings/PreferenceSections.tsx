import type { DeviceState } from "@kratje/client/cellar/device-state";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useFormats } from "@/contexts/language-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useKratjeSelector } from "@/store";
import { Section } from "../Section";
import { Segments } from "../Segments";

export function PreferenceSections(): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const formats = useFormats();
  const chosenTheme = useKratjeSelector((state) => state.device.theme);
  const { run } = useAttempt({ asNotice: true });
  const remember = (choice: Partial<DeviceState>) =>
    run(() => cellar.write((edit) => edit.remember(choice)));

  return (
    <>
      <Section title={t("settings.language")}>
        <Segments
          // Each in its own language, for someone who can't read the current one.
          segments={[
            { value: "en", label: "English" },
            { value: "nl", label: "Nederlands" },
          ]}
          value={formats.language}
          onChange={(language) => remember({ language })}
        />
      </Section>
      <Section title={t("settings.theme")}>
        <Segments
          segments={[
            { value: "system", label: t("settings.themes.system"), icon: "theme-light-dark" },
            { value: "light", label: t("settings.themes.light"), icon: "white-balance-sunny" },
            { value: "dark", label: t("settings.themes.dark"), icon: "weather-night" },
          ]}
          value={chosenTheme}
          onChange={(theme) => remember({ theme })}
        />
      </Section>
    </>
  );
}
