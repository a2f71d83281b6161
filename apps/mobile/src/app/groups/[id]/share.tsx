import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountOnly } from "@/components/account/AccountOnly";
import { Found } from "@/components/Found";
import { ShareOptions } from "@/components/sharing/ShareOptions";
import { useGroup } from "@/hooks/use-collection";

export default function ShareRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AccountOnly
      title={t("sharing.title")}
      icon="share-variant-outline"
      invitation={t("sharing.invitation")}
    >
      <Found query={useGroup(id)}>{({ group }) => <ShareOptions group={group} />}</Found>
    </AccountOnly>
  );
}
