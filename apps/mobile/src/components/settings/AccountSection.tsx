import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/contexts/account-context";
import { useSessionId } from "@/hooks/use-session-id";
import { useKratjeSelector } from "@/store";
import { LinkRow } from "../LinkRow";
import { RowPanel } from "../Panel";
import { QuestionSheet } from "../QuestionSheet";
import { Row } from "../Row";
import { Section } from "../Section";
import { GuestCard } from "./GuestCard";

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { account } = useOnline();
  const signedIn = useSessionId() !== null;
  const email = useKratjeSelector((state) => state.device.owner?.email);
  const unpushed = useKratjeSelector(({ sync }) => sync.waiting + sync.rejected);
  const [leaving, setLeaving] = useState(false);

  return (
    <Section title={t("account.title")}>
      {signedIn ? (
        <RowPanel>
          <Row
            icon="logout"
            title={t("account.signOut")}
            details={[email]}
            onPress={() => setLeaving(true)}
          />
          <LinkRow
            href="/delete-account"
            icon="account-remove-outline"
            tone="danger"
            title={t("account.delete")}
          />
        </RowPanel>
      ) : (
        <GuestCard />
      )}
      {leaving && (
        <QuestionSheet
          title={t("account.signOutQuestion")}
          text={
            unpushed > 0
              ? t("account.signOutUnpushed", { count: unpushed })
              : t("account.signOutEffect")
          }
          yes={t("account.signOut")}
          no={t("common.cancel")}
          onYes={account.signOut}
          onClose={() => setLeaving(false)}
        />
      )}
    </Section>
  );
}
