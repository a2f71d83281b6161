import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Intro } from "@/components/Intro";
import { Panel } from "@/components/Panel";
import { TypedCode } from "@/components/scan/TypedCode";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { InviteesOnly } from "@/components/sharing/InviteesOnly";
import { asShareCode } from "@/lib/forms/inputs";

export default function JoinRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <InviteesOnly>
      <Screen title={t("joining.title")}>
        <ScrollBody>
          <Intro icon="account-group-outline" text={t("joining.how")} />
          <Panel>
            <TypedCode
              label={t("sharing.invite.title")}
              inputMode="text"
              read={asShareCode(t, "invite")}
              onCode={(code) => router.replace(`/join/${code}`)}
            />
          </Panel>
        </ScrollBody>
      </Screen>
    </InviteesOnly>
  );
}
