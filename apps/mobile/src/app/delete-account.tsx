import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccountOnly } from "@/components/account/AccountOnly";
import { DeleteAccountForm } from "@/components/account/DeleteAccountForm";

export default function DeleteAccountRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <AccountOnly
      title={t("account.delete")}
      icon="account-outline"
      invitation={t("account.benefit")}
    >
      <DeleteAccountForm />
    </AccountOnly>
  );
}
