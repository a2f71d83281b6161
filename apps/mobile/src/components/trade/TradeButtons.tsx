import { cancel } from "@kratje/client/trades/trading";
import type { Trade } from "@kratje/schemas";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/contexts/account-context";
import { useOverlays } from "@/contexts/overlay-context";
import { useAttempt } from "@/hooks/use-attempt";
import { ActionButton } from "../ActionButton";
import { Problem } from "../Problem";

export interface TradeStepProps {
  trade: Trade;
  query: UseQueryResult<Trade>;
}

interface Props extends TradeStepProps {
  agree: { label: string; act(): Promise<Trade> } | null;
  declineLabel: string;
}

/** Declining is always the lowest button, so that Confirm never appears under a finger aimed at it. */
export function TradeButtons({ trade, query, agree, declineLabel }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { absorbTaps } = useOverlays();
  const { run, busy, failure } = useAttempt();

  function move(act: () => Promise<Trade>): void {
    absorbTaps();
    void run(() => act().then(() => query.refetch()));
  }

  return (
    <>
      <Problem>{query.isError ? t("trade.reconnecting") : failure}</Problem>
      {agree && <ActionButton label={agree.label} busy={busy} onPress={() => move(agree.act)} />}
      <ActionButton
        tone="side"
        label={declineLabel}
        onPress={() => move(() => cancel(online, trade))}
      />
    </>
  );
}
