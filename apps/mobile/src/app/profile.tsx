import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountOnly } from "@/components/account/AccountOnly";
import { CapsAndWall } from "@/components/profile/CapsAndWall";
import { Screen } from "@/components/Screen";

export default function ProfileRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountOnly
      title={t("profile.title")}
      icon="trophy-outline"
      invitation={t("profile.invitation")}
    >
      <Screen title={t("profile.title")}>
        <CapsAndWall />
      </Screen>
    </AccountOnly>
  );
}
