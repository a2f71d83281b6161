import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../ActionButton";
import { Signpost } from "../Signpost";

export function OwnCode({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Signpost icon="qrcode" title={t("trade.ownCode")} text={t("trade.ownCodeAdvice")}>
      <ActionButton label={t("trade.resume")} onPress={() => router.replace(`/trades/${code}`)} />
    </Signpost>
  );
}
