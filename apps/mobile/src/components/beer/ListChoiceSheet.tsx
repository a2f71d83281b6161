import { moveBeers } from "@kratje/client/edits/beers";
import type { ListName } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useListSegments } from "@/hooks/use-list-segments";
import { Problem } from "../Problem";
import { Segments } from "../Segments";
import { Sheet } from "../Sheet";

interface Props {
  beerIds: string[];
  current: ListName;
  onClose(): void;
}

export function ListChoiceSheet({ beerIds, current, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const segments = useListSegments();
  const { run, failure } = useAttempt();
  const move = (list: ListName) =>
    run(() => cellar.write((edit) => moveBeers(edit, beerIds, list)).then(onClose));

  return (
    <Sheet title={t("beer.moveToList")} subtitle={t("beer.batchesStay")} onClose={onClose}>
      <Segments segments={segments} value={current} onChange={move} />
      <Problem>{failure}</Problem>
    </Sheet>
  );
}
