import { emailField } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { z } from "zod";
import { useOnline } from "@/contexts/account-context";
import { useFormats } from "@/contexts/language-context";
import { checked, required } from "@/lib/forms/inputs";
import { ActionButton } from "../ActionButton";
import { Detail } from "../Detail";
import { SubmitButton } from "../form/SubmitButton";
import { useClearedNotice } from "../form/use-cleared-notice";
import { useEntryForm } from "../form/use-entry-form";
import { Intro } from "../Intro";
import { Panel } from "../Panel";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";

export interface Applicant {
  email: string;
  signUp: boolean;
}

export function AddressStep({
  onMailed,
  ...initial
}: Applicant & { onMailed(applicant: Applicant): void }): ReactNode {
  const { t } = useTranslation();
  const { account } = useOnline();
  const { language } = useFormats();
  const [signUp, setSignUp] = useState(initial.signUp);
  useClearedNotice();
  const { form, submission } = useEntryForm({
    initial: { email: initial.email },
    schema: z.object({
      email: required((text) => checked(text, emailField, t("signIn.badEmail"))),
    }),
    async save({ email }) {
      // The next step makes room only for a keyboard that it has seen come up.
      Keyboard.dismiss();
      await account.requestCode(email, language);
      return email;
    },
    onSaved: (email) => onMailed({ email, signUp }),
  });

  return (
    <Screen
      title={t(signUp ? "signIn.signUp" : "signIn.title")}
      footer={<SubmitButton label={t("signIn.sendCode")} submission={submission} />}
    >
      <ScrollBody>
        <Intro icon="cloud-sync-outline" text={t("account.benefit")} />
        <Panel>
          <form.AppField name="email">
            {({ TextEntry }) => (
              <TextEntry
                label={t("signIn.email")}
                inputMode="email"
                autoComplete="email"
                autoCapitalize="none"
                autoCorrect={false}
                autoFocus
                enterKeyHint="send"
                onSubmitEditing={submission.submit}
              >
                <Detail>{t("signIn.noPassword")}</Detail>
              </TextEntry>
            )}
          </form.AppField>
        </Panel>
        <ActionButton
          tone="quiet"
          label={t(signUp ? "signIn.haveAccount" : "signIn.haveNoAccount")}
          onPress={() => setSignUp(!signUp)}
        />
      </ScrollBody>
    </Screen>
  );
}
