import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountOnly } from "../account/AccountOnly";

export function TradersOnly(screen: PropsWithChildren<{ tab?: boolean }>): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountOnly
      {...screen}
      title={t("trade.title")}
      icon="swap-horizontal"
      invitation={t("trade.how")}
    />
  );
}
