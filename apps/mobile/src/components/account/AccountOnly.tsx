import { router } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSessionId } from "@/hooks/use-session-id";
import { ActionButton } from "../ActionButton";
import { Screen } from "../Screen";
import { Signpost } from "../Signpost";

interface Props extends Pick<ComponentProps<typeof Screen>, "title" | "tab" | "children"> {
  icon: string;
  /** What an account gives here. */
  invitation: string;
}

/** Shows its screen to an account holder, and an invitation to a guest. */
export function AccountOnly({ icon, invitation, children, ...screen }: Props): ReactNode {
  const { t } = useTranslation();
  if (useSessionId() !== null) return children;
  return (
    <Screen {...screen}>
      <Signpost icon={icon} title={t("account.needed")} text={invitation}>
        <ActionButton
          label={t("signIn.signUp")}
          onPress={() => router.navigate("/sign-in?new=1")}
        />
        <ActionButton
          tone="quiet"
          label={t("signIn.title")}
          onPress={() => router.navigate("/sign-in")}
        />
      </Signpost>
    </Screen>
  );
}
