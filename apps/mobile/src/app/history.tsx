import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HistoryList } from "@/components/history/HistoryList";
import { Screen } from "@/components/Screen";
import { Strip } from "@/components/Strip";
import { useFormats } from "@/contexts/language-context";
import { useBeer } from "@/hooks/use-collection";
import { periodOf } from "@/lib/months";

export default function HistoryRoute(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { beerId, month = "" } = useLocalSearchParams<{ beerId?: string; month?: string }>();
  const takenOutIn = /^2\d{3}-(0[1-9]|1[0-2])$/.test(month) ? periodOf(month) : undefined;
  const beerName = useBeer(beerId ?? null).data?.beer.name;
  const subject = takenOutIn ? t("history.takenOutIn", { month: formats.month(month) }) : beerName;

  return (
    <Screen title={t("history.title")}>
      {subject && <Strip text={subject} />}
      <HistoryList scope={{ beerId, takenOutIn }} />
    </Screen>
  );
}
