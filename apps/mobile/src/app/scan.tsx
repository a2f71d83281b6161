import { scannedBarcodeKey, SYMBOLOGIES } from "@kratje/rules/barcodes";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CodeScanner } from "@/components/scan/CodeScanner";
import { TypedCode } from "@/components/scan/TypedCode";
import { Screen } from "@/components/Screen";
import { asBarcode } from "@/lib/forms/inputs";

export default function ScanRoute(): ReactNode {
  const { t } = useTranslation();
  const { list } = useLocalSearchParams<{ list?: string }>();
  const openForm = (barcode: string): void =>
    router.replace({ pathname: "/beers/new", params: { barcode, list } });

  return (
    <Screen
      title={t("scan.title")}
      footer={
        <TypedCode
          label={t("scan.typeBarcode")}
          inputMode="numeric"
          read={asBarcode(t)}
          onCode={openForm}
        />
      }
    >
      <CodeScanner
        types={SYMBOLOGIES}
        hint={t("scan.hint")}
        read={scannedBarcodeKey}
        onCode={openForm}
      />
    </Screen>
  );
}
