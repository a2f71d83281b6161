import type { CountedSpot } from "@kratje/client/cellar/device-state";
import { endStockTake, readTallies, tally } from "@kratje/client/stock-take/stock-take";
import { dotted } from "@kratje/rules/display/dotted";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useCellarQuery } from "@/hooks/use-cellar-query";
import { placeAndShelf } from "@/lib/describe";
import { ActionButton } from "../ActionButton";
import { IconAction } from "../IconAction";
import { Progress } from "../Progress";
import { QuestionSheet } from "../QuestionSheet";
import { RowList } from "../RowList";
import { Screen } from "../Screen";
import { Signpost } from "../Signpost";
import { Strip } from "../Strip";
import { CorrectionSheet } from "./CorrectionSheet";
import { DifferencesSheet } from "./DifferencesSheet";
import { TallyRow } from "./TallyRow";
import { type BatchToCount, useBatchesAt } from "./use-batches-at";

/** Each tick is stored at once, so leaving this screen is how one pauses. */
export function Counting({ spot }: { spot: CountedSpot }): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const { run } = useAttempt({ asNotice: true, overlapping: true });
  const [sheet, setSheet] = useState<"differences" | "discard" | BatchToCount | null>(null);
  const rows = useBatchesAt(spot);
  const tallies = useCellarQuery(["tallies"], readTallies).data ?? [];

  const counts = new Map(tallies.map(({ batch_id, counted }) => [batch_id, counted]));
  const progress = { done: rows.filter(({ id }) => counts.has(id)).length, total: rows.length };
  const note = ({ id }: BatchToCount, counted: number | null) =>
    cellar.write((edit) => tally(edit, id, counted));
  const close = (): void => setSheet(null);

  return (
    <Screen
      title={t("stockTake.title")}
      actions={
        <IconAction
          icon="delete-outline"
          label={t("stockTake.discard")}
          onPress={() => setSheet("discard")}
        />
      }
      footer={
        <ActionButton
          label={t("stockTake.review")}
          disabled={counts.size === 0}
          onPress={() => setSheet("differences")}
        />
      }
    >
      <Strip text={dotted(placeAndShelf(spot, t), t("stockTake.progress", progress))} />
      <Progress label={t("stockTake.title")} {...progress} />
      <RowList
        rows={rows}
        empty={<Signpost icon="clipboard-check-outline" title={t("stockTake.nothingHere")} />}
        renderRow={(row) => (
          <TallyRow
            {...row}
            counted={counts.get(row.id)}
            onTally={(counted) => run(() => note(row, counted))}
            onCorrect={() => setSheet(row)}
          />
        )}
      />
      {sheet === "differences" && (
        <DifferencesSheet skipped={progress.total - progress.done} onClose={close} />
      )}
      {sheet === "discard" && (
        <QuestionSheet
          title={t("stockTake.discardQuestion")}
          text={t("stockTake.discardEffect")}
          yes={t("form.discard")}
          no={t("common.cancel")}
          danger
          onYes={() => cellar.write(endStockTake)}
          onClose={close}
        />
      )}
      {sheet && typeof sheet === "object" && (
        <CorrectionSheet
          {...sheet}
          counted={counts.get(sheet.id)}
          save={(counted) => note(sheet, counted)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
