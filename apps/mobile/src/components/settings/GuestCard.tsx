import { countUnpushed, eraseCollection } from "@kratje/client/account/ownership";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useKratjeSelector } from "@/store";
import { EraseQuestion } from "../account/EraseQuestion";
import { ActionButton } from "../ActionButton";
import { ButtonRow } from "../ButtonRow";
import { Intro } from "../Intro";
import { Panel } from "../Panel";

export function GuestCard(): ReactNode {
  const { t } = useTranslation();
  const email = useKratjeSelector((state) => state.device.owner?.email);
  const cellar = useCellar();
  const { run } = useAttempt({ asNotice: true });
  const [unpushed, setUnpushed] = useState<number | null>(null);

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
      {email && (
        <ActionButton
          tone="quietDanger"
          label={t("account.erase")}
          onPress={() => run(() => cellar.read(countUnpushed).then(setUnpushed))}
        />
      )}
      {email && unpushed !== null && (
        <EraseQuestion
          owner={email}
          unpushed={unpushed}
          onYes={() => cellar.write(eraseCollection)}
          onClose={() => setUnpushed(null)}
        />
      )}
    </Panel>
  );
}
