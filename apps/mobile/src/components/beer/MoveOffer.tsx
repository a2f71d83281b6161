import { moveBeers } from "@kratje/client/edits/beers";
import type { Beer } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { QuestionSheet } from "../QuestionSheet";

interface Props {
  beer: Beer;
  to: "stock" | "done";
  onClose(): void;
}

/** Asks whether a beer should follow its bottles: to Stock as they arrive, to Done as they run out. */
export function MoveOffer({ beer, to, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const list = t(`lists.name.${to}`);

  return (
    <QuestionSheet
      title={t("beer.moveQuestion", { list })}
      text={t(`beer.moveReason.${to}`, { name: beer.name })}
      yes={t("beer.moveTo", { list })}
      no={t("beer.keepIn", { list: t(`lists.name.${beer.list}`) })}
      onYes={() => cellar.write((edit) => moveBeers(edit, [beer.id], to))}
      onClose={onClose}
    />
  );
}
