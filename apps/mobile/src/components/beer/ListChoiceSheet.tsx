import { moveBeers } from "@kratje/client/edits/beers";
import type { ListName } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useNotify } from "@/contexts/notice-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useListSegments } from "@/hooks/use-list-segments";
import { Problem } from "../Problem";
import { Segments } from "../Segments";
import { Sheet } from "../Sheet";

interface Props {
  beerIds: string[];
  current?: ListName;
  onMoved?(): void;
  onClose(): void;
}

export function ListChoiceSheet({
  beerIds,
  current,
  onClose,
  onMoved = onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const notify = useNotify();
  const segments = useListSegments();
  const { run, failure } = useAttempt();

  async function move(list: ListName): Promise<void> {
    const undo = await cellar.write((edit) => moveBeers(edit, beerIds, list));
    if (list !== current)
      notify({ text: t("beer.moved", { list: t(`lists.name.${list}`) }), undo });
    onMoved();
  }

  return (
    <Sheet title={t("beer.moveToList")} subtitle={t("beer.batchesStay")} onClose={onClose}>
      <Segments segments={segments} value={current} onChange={(list) => run(() => move(list))} />
      <Problem>{failure}</Problem>
    </Sheet>
  );
}
