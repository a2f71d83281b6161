import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { Figure, Figures } from "../Figure";

interface Props extends Record<"beers" | "bottles" | "tastings" | "groups", number> {
  beersLabel: string;
  beersDetail: string;
}

export function Totals({ beersLabel, beersDetail, ...totals }: Props): ReactNode {
  const { t } = useTranslation();
  const { number } = useFormats();
  const extras = (["tastings", "groups"] as const).filter((kind) => totals[kind] > 0);
  return (
    <Figures>
      <Figure label={beersLabel} value={number(totals.beers)} detail={beersDetail} />
      {(["bottles", ...extras] as const).map((kind) => (
        <Figure key={kind} label={t(`importing.${kind}`)} value={number(totals[kind])} />
      ))}
    </Figures>
  );
}
