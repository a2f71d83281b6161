import { checkHealth } from "@kratje/client/api/account-calls";
import { useNavigation } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useOnline } from "@/contexts/account-context";
import { useServerQuery } from "@/hooks/use-server-query";
import { checked, required } from "@/lib/forms/inputs";
import { goBack } from "@/lib/go-back";
import { SubmitButton } from "../form/SubmitButton";
import { useClearedNotice } from "../form/use-cleared-notice";
import { useEntryForm } from "../form/use-entry-form";
import { Intro } from "../Intro";
import { Panel, RowPanel } from "../Panel";
import { Row } from "../Row";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { Unanswered } from "../Unanswered";

const WORD = z.string().trim().toUpperCase().pipe(z.literal("DELETE"));

export function DeleteAccountForm(): ReactNode {
  const { t } = useTranslation();
  const { account, engine } = useOnline();
  const navigation = useNavigation();
  const health = useServerQuery(checkHealth);
  const [erase, setErase] = useState(false);
  useClearedNotice();

  async function remove(): Promise<void> {
    // What stays on this phone should be all of the collection, but a failing sync can't bar the way out.
    if (!erase) await engine.sync().catch(() => undefined);
    await account.remove(erase ? "erase" : "keep");
  }

  const { form, submission } = useEntryForm({
    initial: { word: "" },
    schema: z.object({ word: required((text) => checked(text, WORD, t("account.wordMissing"))) }),
    save: remove,
    onSaved: () => navigation.isFocused() && goBack(),
  });

  const title = t("account.delete");
  if (!health.data) {
    return (
      <Screen title={title}>
        <Unanswered queries={[health]} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={<SubmitButton tone="danger" label={t("account.deleteNow")} submission={submission} />}
    >
      <ScrollBody>
        <Intro alarming icon="account-remove-outline" text={t("account.deleteEffect")} />
        <RowPanel>
          <Row
            title={t("account.eraseToo")}
            details={[t(erase ? "account.eraseOn" : "account.eraseOff")]}
            choice={{ role: "checkbox", checked: erase }}
            onPress={() => setErase(!erase)}
          />
        </RowPanel>
        <Panel>
          <form.AppField name="word">
            {({ TextEntry }) => (
              <TextEntry
                label={t("account.typeWord")}
                autoCapitalize="characters"
                autoCorrect={false}
              />
            )}
          </form.AppField>
        </Panel>
      </ScrollBody>
    </Screen>
  );
}
