import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/contexts/account-context";
import { useCellar } from "@/contexts/cellar-context";
import { useFormats } from "@/contexts/language-context";
import { useNotify } from "@/contexts/notice-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useSecondsLeft } from "@/hooks/use-seconds-left";
import { ActionButton } from "../ActionButton";

// A new code replaces the one that may still be on its way, and an address gets five an hour.
const PAUSE_MS = 30_000;

export function ResendButton({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const { account } = useOnline();
  const { now } = useCellar();
  const { language } = useFormats();
  const notify = useNotify();
  const { run, busy } = useAttempt({ asNotice: true });
  const [mailedAt, setMailedAt] = useState(now);
  const seconds = useSecondsLeft(mailedAt + PAUSE_MS);

  async function resend(): Promise<void> {
    await account.requestCode(email, language);
    setMailedAt(now());
    notify({ text: t("signIn.resent") });
  }

  return (
    <ActionButton
      tone="quiet"
      label={seconds > 0 ? t("signIn.resendIn", { seconds }) : t("signIn.resend")}
      disabled={seconds > 0}
      busy={busy}
      onPress={() => run(resend)}
    />
  );
}
