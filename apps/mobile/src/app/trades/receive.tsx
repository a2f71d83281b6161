import { appLink, readShareCode } from "@kratje/rules/share-codes";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CodeScanner } from "@/components/scan/CodeScanner";
import { TypedCode } from "@/components/scan/TypedCode";
import { Screen } from "@/components/Screen";
import { TradersOnly } from "@/components/trade/TradersOnly";
import { asShareCode } from "@/lib/forms/inputs";

const codeInQr = (_type: string, data: string): string | null =>
  readShareCode("trade", data.replace(appLink("trade", ""), ""));
const openTrade = (code: string): void => router.replace(`/trades/${code}?received=1`);

export default function ReceiveRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <TradersOnly>
      <Screen
        title={t("trade.receive")}
        footer={
          <TypedCode
            label={t("trade.typeCode")}
            inputMode="text"
            read={asShareCode(t, "trade")}
            onCode={openTrade}
          />
        }
      >
        <CodeScanner types={["qr"]} hint={t("trade.scanHint")} read={codeInQr} onCode={openTrade} />
      </Screen>
    </TradersOnly>
  );
}
