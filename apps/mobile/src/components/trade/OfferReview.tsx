import { accept } from "@kratje/client/trades/trading";
import { usePreventRemove } from "expo-router/react-navigation";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOnline } from "@/contexts/account-context";
import { useOverlays } from "@/contexts/overlay-context";
import { ActionButton } from "../ActionButton";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { BottlePicker } from "./BottlePicker";
import { type Picked, toItems, toPicks } from "./picked";
import { TradeButtons, type TradeStepProps } from "./TradeButtons";
import { TradeItems } from "./TradeItems";
import { TradeStatus } from "./TradeStatus";

/** The receiver's view of an open offer. */
export function OfferReview({ trade, query }: TradeStepProps): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { absorbTaps } = useOverlays();
  const [inReturn, setInReturn] = useState<Picked[]>([]);
  const [picking, setPicking] = useState(false);

  function stopPicking(): void {
    absorbTaps();
    setPicking(false);
  }
  usePreventRemove(picking, stopPicking);

  if (picking) {
    return (
      <Screen
        title={t("trade.inReturn")}
        footer={<ActionButton label={t("common.finished")} onPress={stopPicking} />}
      >
        <BottlePicker picked={inReturn} onChange={setInReturn} />
      </Screen>
    );
  }
  const agree = { label: t("trade.accept"), act: () => accept(online, trade, toPicks(inReturn)) };
  return (
    <Screen
      title={t("trade.title")}
      footer={
        <TradeButtons trade={trade} query={query} agree={agree} declineLabel={t("trade.reject")} />
      }
    >
      <ScrollBody>
        <TradeStatus title={t("trade.offered")} trade={trade} />
        <TradeItems title={t("trade.youGet")} items={trade.items} />
        <TradeItems title={t("trade.youGive")} items={toItems(inReturn)} />
        <ActionButton
          tone="quiet"
          icon="swap-horizontal"
          label={t("trade.inReturn")}
          onPress={() => setPicking(true)}
        />
      </ScrollBody>
    </Screen>
  );
}
