import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useKratjeSelector } from "@/store";
import { ActionButton } from "../ActionButton";
import { ButtonRow } from "../ButtonRow";
import { Intro } from "../Intro";
import { Panel } from "../Panel";

export function GuestCard(): ReactNode {
  const { t } = useTranslation();
  const email = useKratjeSelector((state) => state.device.owner?.email);
  return (
    <Panel>
      {email ? (
        <Intro icon="cloud-off-outline" text={t("account.signedOut", { email })} />
      ) : (
        <Intro icon="cloud-sync-outline" text={t("account.benefit")} />
      )}
      <ButtonRow>
        {!email && (
          <ActionButton
            grow
            label={t("signIn.signUp")}
            onPress={() => router.navigate("/sign-in?new=1")}
          />
        )}
        <ActionButton
          grow
          tone={email ? "main" : "side"}
          label={t("signIn.title")}
          onPress={() => router.navigate("/sign-in")}
        />
      </ButtonRow>
    </Panel>
  );
}
