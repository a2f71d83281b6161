import type { Beer, Trade } from "@kratje/schemas";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "react-native-paper";
import { goBack } from "@/lib/go-back";
import { useKratjeTheme } from "@/styles/themed";
import { ActionButton } from "../ActionButton";
import { MoveOffer } from "../beer/MoveOffer";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { Signpost } from "../Signpost";
import { BothSides } from "./BothSides";
import { TradeStatus } from "./TradeStatus";
import type { Ending } from "./use-trade";

interface Props {
  ending: Ending;
  trade: Trade | undefined;
  /** Beers of which the last bottles went. */
  emptied: Beer[];
}

export function TradeEnding({ ending, trade, emptied }: Props): ReactNode {
  const [answered, setAnswered] = useState(0);
  const ranOut = emptied[answered];
  const { t } = useTranslation();
  const { colors } = useKratjeTheme();
  const failures = {
    cancelled: {
      icon: "close-circle-outline",
      title: t("trade.cancelled"),
      text: t(trade?.stock_short ? "errors.stock_short" : "trade.nothingMoved"),
    },
    expired: {
      icon: "timer-off-outline",
      title: t("errors.trade_expired"),
      text: t("trade.expiredAdvice"),
    },
    unknown: { icon: "qrcode-remove", title: t("trade.unknown"), text: t("trade.unknownAdvice") },
  };

  return (
    <Screen
      title={t("trade.title")}
      footer={<ActionButton label={t("common.finished")} onPress={goBack} />}
    >
      {ending !== "confirmed" && (
        <Signpost alarming {...failures[ending]}>
          {ending === "unknown" && (
            <ActionButton
              tone="side"
              label={t("trade.anotherCode")}
              onPress={() => router.replace("/trades/receive")}
            />
          )}
        </Signpost>
      )}
      {ending === "confirmed" && trade && (
        <ScrollBody>
          <TradeStatus title={t("trade.done")} advice={t("trade.doneAdvice")} trade={trade}>
            <Icon source="check-circle" size={64} color={colors.primary} />
          </TradeStatus>
          <BothSides trade={trade} />
        </ScrollBody>
      )}
      {ranOut && (
        <MoveOffer
          key={ranOut.id}
          beer={ranOut}
          to="done"
          onClose={() => setAnswered(answered + 1)}
        />
      )}
    </Screen>
  );
}
