import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow } from "@/components/LinkRow";
import { RowPanel } from "@/components/Panel";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";

export default function MoreRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen tab title={t("more.title")}>
      <ScrollBody>
        <RowPanel>
          <LinkRow
            href="/profile"
            icon="trophy-outline"
            title={t("profile.title")}
            details={[t("profile.summary")]}
          />
          <LinkRow
            href="/settings"
            icon="cog-outline"
            title={t("settings.title")}
            details={[t("more.settings")]}
          />
        </RowPanel>
      </ScrollBody>
    </Screen>
  );
}
