import { undoEntries } from "@kratje/client/edits/undo-entries";
import { type HistoryLine, type HistoryScope, readHistory } from "@kratje/client/queries/history";
import { keepPreviousData } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useCellarQuery } from "@/hooks/use-cellar-query";
import { QuestionSheet } from "../QuestionSheet";
import { RowList } from "../RowList";
import { Signpost } from "../Signpost";
import { Unread } from "../Unread";
import { describeLine } from "./describe-line";
import { HistoryRow } from "./HistoryRow";

const FIRST_PAGE = 40;

export function HistoryList({ scope }: { scope: HistoryScope }): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const [undoing, setUndoing] = useState<HistoryLine | null>(null);
  const history = useCellarQuery(["history", scope, limit], (db) => readHistory(db, scope, limit), {
    placeholderData: keepPreviousData,
  });
  if (!history.isSuccess) return <Unread query={history} />;

  return (
    <>
      <RowList
        rows={history.data.lines}
        renderRow={(line) => (
          <HistoryRow line={line} withBeer={!scope.beerId} onUndo={setUndoing} />
        )}
        onEndReached={() => history.data.more && !history.isPlaceholderData && setLimit(limit * 2)}
        empty={
          <Signpost icon="history" title={t("history.empty")} text={t("history.emptyAdvice")} />
        }
      />
      {undoing && (
        <QuestionSheet
          title={t("history.undoQuestion")}
          text={t("history.undoEffect", {
            what: describeLine(undoing, t).text,
            name: undoing.beer.name,
          })}
          yes={t("common.undo")}
          no={t("common.cancel")}
          onYes={() => cellar.write((edit) => undoEntries(edit, [undoing.entry]))}
          onClose={() => setUndoing(null)}
        />
      )}
    </>
  );
}
