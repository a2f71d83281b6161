import { offer } from "@kratje/client/trades/trading";
import { router, useNavigation } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ActionButton";
import { LeaveGuard } from "@/components/form/LeaveGuard";
import { Problem } from "@/components/Problem";
import { Screen } from "@/components/Screen";
import { BottlePicker } from "@/components/trade/BottlePicker";
import { type Picked, toPicks } from "@/components/trade/picked";
import { TradersOnly } from "@/components/trade/TradersOnly";
import { useOnline } from "@/contexts/account-context";
import { useAttempt } from "@/hooks/use-attempt";

export default function OfferRoute(): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const navigation = useNavigation();
  const { run, busy, failure } = useAttempt();
  const offered = useRef(false);
  const [picked, setPicked] = useState<Picked[]>([]);

  async function showCode(): Promise<void> {
    const { code } = await offer(online, toPicks(picked));
    offered.current = true;
    if (navigation.isFocused()) router.replace(`/trades/${code}`);
  }

  return (
    <TradersOnly>
      <Screen
        title={t("trade.offer")}
        footer={
          <>
            <Problem>{failure}</Problem>
            <ActionButton
              icon="qrcode"
              label={t("trade.showCode")}
              disabled={picked.length === 0}
              busy={busy}
              onPress={() => run(showCode)}
            />
          </>
        }
      >
        <BottlePicker picked={picked} onChange={setPicked} />
        <LeaveGuard edited={picked.length > 0} isFinished={() => offered.current} />
      </Screen>
    </TradersOnly>
  );
}
