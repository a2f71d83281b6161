import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useNotify } from "@/contexts/notice-context";
import { useKratjeSelector } from "@/store";
import { useSessionId } from "./use-session-id";

/** The server can end a sign-in too, and the user must not go on believing that they have a backup. */
export function useSignOutNotice(): void {
  const { t } = useTranslation();
  const notify = useNotify();
  const signedIn = useSessionId() !== null;
  const hasAccount = useKratjeSelector((state) => state.device.owner !== null);
  const wasSignedIn = useRef(signedIn);

  useEffect(() => {
    if (wasSignedIn.current && !signedIn)
      notify({ text: t(hasAccount ? "account.signedOutNotice" : "account.deleted") });
    wasSignedIn.current = signedIn;
  }, [hasAccount, notify, signedIn, t]);
}
