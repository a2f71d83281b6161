import { addToTray } from "@kratje/client/haul/tray";
import { scannedBarcodeKey, SYMBOLOGIES } from "@kratje/rules/barcodes";
import { totalBottles } from "@kratje/rules/counts";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "@/components/ActionButton";
import { FullWidth } from "@/components/FullWidth";
import { TrayRow } from "@/components/haul/TrayRow";
import { useTray } from "@/components/haul/use-tray";
import { CodeScanner } from "@/components/scan/CodeScanner";
import { TypedCode } from "@/components/scan/TypedCode";
import { Screen } from "@/components/Screen";
import { useCellar } from "@/contexts/cellar-context";
import { useAttempt } from "@/hooks/use-attempt";
import { asBarcode } from "@/lib/forms/inputs";
import { useKratjeSelector } from "@/store";

export default function HaulRoute(): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const { run } = useAttempt({ asNotice: true, overlapping: true });
  const tray = useKratjeSelector(({ device }) => device.tray);
  const latest = useTray(tray.slice(0, 1)).data?.[0];
  const count = totalBottles(tray);
  const add = (barcode: string) => cellar.write((edit) => addToTray(edit, barcode));

  return (
    <Screen
      title={t("haul.title")}
      footer={
        <>
          {latest && (
            <FullWidth>
              <TrayRow line={latest} />
            </FullWidth>
          )}
          <TypedCode
            label={t("scan.typeBarcode")}
            inputMode="numeric"
            read={asBarcode(t)}
            onCode={add}
          />
          {count > 0 && (
            <ActionButton
              label={t("haul.review", { count })}
              onPress={() => router.navigate("/haul/review")}
            />
          )}
        </>
      }
    >
      <CodeScanner
        types={SYMBOLOGIES}
        hint={t("haul.hint")}
        read={scannedBarcodeKey}
        onCode={(barcode) => run(() => add(barcode))}
      />
    </Screen>
  );
}
