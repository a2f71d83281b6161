import type { LocalCopy, OtherCollection } from "@kratje/client/account/account";
import { type Grant, isRefusal } from "@kratje/schemas";
import { useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/contexts/account-context";
import { useNotify } from "@/contexts/notice-context";
import { goBack } from "@/lib/go-back";

/** What a right code can still leave to ask. */
type Question =
  | { about: "new account"; create(): Promise<void> }
  | {
      about: "other collection";
      other: OtherCollection;
      decide(localCopy: LocalCopy): Promise<void>;
    };

interface Admission {
  verify(code: string, signUp: boolean): Promise<void>;
  question: Question | null;
  dismiss(question: Question): void;
}

/** The way from a code to being signed in. */
export function useAdmission(email: string): Admission {
  const { t } = useTranslation();
  const { account } = useOnline();
  const navigation = useNavigation();
  const notify = useNotify();
  const [question, setQuestion] = useState<Question | null>(null);

  async function enter(grant: Grant, localCopy: LocalCopy): Promise<void> {
    await account.signIn(grant, email, localCopy);
    notify({ text: t("signIn.done", { email }) });
    if (navigation.isFocused()) goBack();
  }

  async function verify(code: string, signUp: boolean): Promise<void> {
    try {
      const grant = await account.verifyCode({ email, code, sign_up: signUp });
      const other = await account.otherCollection(grant);
      if (other)
        setQuestion({
          about: "other collection",
          other,
          decide: (localCopy) => enter(grant, localCopy),
        });
      else await enter(grant, "keep");
    } catch (error) {
      if (!isRefusal(error, "no_account")) throw error;
      setQuestion({ about: "new account", create: () => verify(code, true) });
    }
  }

  return {
    verify,
    question,
    dismiss: (asked) => setQuestion((current) => (current === asked ? null : current)),
  };
}
