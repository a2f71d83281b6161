import { SIGN_IN_CODE_LENGTH, signInCodeField } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { useServices } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import { checked, required } from "@/lib/forms/inputs";
import { ActionButton } from "../ActionButton";
import { SubmitButton } from "../form/SubmitButton";
import { useEntryForm } from "../form/use-entry-form";
import { Intro } from "../Intro";
import { Panel } from "../Panel";
import { QuestionSheet } from "../QuestionSheet";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import type { Applicant } from "./AddressStep";
import { OtherCollectionSheet } from "./OtherCollectionSheet";
import { ResendButton } from "./ResendButton";
import { useAdmission } from "./use-admission";

/** People type the code in groups, or paste it with the sentence around it. */
function codeIn(text: string): string | undefined {
  return text
    .replace(/[ -]/g, "")
    .match(/\d+/g)
    ?.find((digits) => digits.length === SIGN_IN_CODE_LENGTH);
}

export function CodeStep({
  email,
  signUp,
  onRestart,
}: Applicant & { onRestart(): void }): ReactNode {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const pasting = useAttempt({ asNotice: true, faultText: t("signIn.pasteFailed") });
  const { verify, question, dismiss } = useAdmission(email);
  const { form, submission } = useEntryForm({
    initial: { code: "" },
    schema: z.object({
      code: required((text) => checked(codeIn(text), signInCodeField, t("signIn.badCode"))),
    }),
    save: ({ code }) => verify(code, signUp),
  });
  const paste = () =>
    pasting.run(async () => form.setFieldValue("code", codeIn(await clipboard.read()) ?? ""));

  return (
    <Screen
      title={t("signIn.checkMail")}
      footer={
        <SubmitButton
          label={t(signUp ? "signIn.signUp" : "signIn.title")}
          submission={{ ...submission, failure: null }}
        />
      }
    >
      <ScrollBody>
        <Intro icon="email-outline" text={t("signIn.mailed", { email })} />
        <Panel>
          <form.AppField
            name="code"
            listeners={{
              onChangeDebounceMs: 50,
              onChange: ({ value }) => codeIn(value) && submission.submit(),
            }}
          >
            {({ TextEntry }) => (
              <TextEntry
                label={t("signIn.code")}
                inputMode="numeric"
                autoComplete="one-time-code"
                autoFocus
                contentStyle={styles.code}
                failure={submission.failure}
                onSubmitEditing={submission.submit}
              />
            )}
          </form.AppField>
          <ActionButton
            tone="side"
            icon="content-paste"
            label={t("signIn.paste")}
            onPress={paste}
          />
        </Panel>
        <ResendButton email={email} />
        <ActionButton tone="quiet" label={t("signIn.otherAddress")} onPress={onRestart} />
      </ScrollBody>
      {question?.about === "new account" && (
        <QuestionSheet
          title={t("signIn.noAccount")}
          text={t("signIn.createQuestion", { email })}
          yes={t("signIn.signUp")}
          no={t("common.cancel")}
          onYes={question.create}
          onClose={() => dismiss(question)}
        />
      )}
      {question?.about === "other collection" && (
        <OtherCollectionSheet
          email={email}
          other={question.other}
          onDecide={question.decide}
          onClose={onRestart}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 22, letterSpacing: 4 } });
