import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountOnly } from "../account/AccountOnly";

export function InviteesOnly(screen: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountOnly
      {...screen}
      title={t("joining.title")}
      icon="account-group-outline"
      invitation={t("joining.how")}
    />
  );
}
