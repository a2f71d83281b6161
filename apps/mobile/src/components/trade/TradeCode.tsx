import { appLink, spellShareCode } from "@kratje/rules/share-codes";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { CARD_RADIUS } from "@/styles/theme";
import { SpelledOut } from "../SpelledOut";

/** Black on white in both themes, which is what cameras read best. */
export const TradeCode = memo(function TradeCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View accessible role="img" aria-label={t("trade.qr")} style={styles.frame}>
        <QRCode value={appLink("trade", code)} size={232} quietZone={28} />
      </View>
      <SpelledOut>{spellShareCode(code)}</SpelledOut>
    </>
  );
});

const styles = StyleSheet.create({ frame: { overflow: "hidden", borderRadius: CARD_RADIUS } });
