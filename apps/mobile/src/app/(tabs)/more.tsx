import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LinkRow } from "@/components/LinkRow";
import { RowPanel } from "@/components/Panel";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { placeAndShelf } from "@/lib/describe";
import { useKratjeSelector } from "@/store";

export default function MoreRoute(): ReactNode {
  const { t } = useTranslation();
  const spot = useKratjeSelector(({ device }) => device.stockTake);
  return (
    <Screen tab title={t("more.title")}>
      <ScrollBody>
        <RowPanel>
          <LinkRow
            href="/history"
            icon="history"
            title={t("history.title")}
            details={[t("history.summary")]}
          />
          <LinkRow
            href="/stock-take"
            icon="clipboard-check-outline"
            title={t("stockTake.title")}
            details={[
              spot
                ? t("stockTake.paused", { spot: placeAndShelf(spot, t) })
                : t("stockTake.summary"),
            ]}
          />
        </RowPanel>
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
