import type { Overview } from "@kratje/rules/overview";
import { usualOrder } from "@kratje/rules/sorting";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { Figure, Figures } from "../Figure";
import { useShowList } from "./use-show-list";

export function Totals({ beers, bottles, millilitres, values }: Overview): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const showList = useShowList();

  return (
    <Figures>
      <Figure
        label={t("batch.count")}
        value={formats.number(bottles)}
        detail={t("common.beers", { count: beers })}
        onPress={() => showList({ order: usualOrder("count") })}
      />
      <Figure
        label={t("overview.litres")}
        value={formats.number(Math.round(millilitres / 100) / 10)}
        detail={t("overview.inStock")}
        onPress={() => showList()}
      />
      {values.map(({ key: currency, cents, bottles: count }) => (
        <Figure
          key={currency}
          label={t("overview.value")}
          value={formats.money(cents, currency)}
          detail={t("overview.priced", { count })}
          onPress={() => showList({ filter: { currency } })}
        />
      ))}
    </Figures>
  );
}
