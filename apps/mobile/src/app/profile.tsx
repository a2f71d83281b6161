import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountOnly } from "@/components/account/AccountOnly";
import { ProfilePage } from "@/components/profile/ProfilePage";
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
        <ProfilePage />
      </Screen>
    </AccountOnly>
  );
}
