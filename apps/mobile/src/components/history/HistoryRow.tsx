import type { HistoryLine } from "@kratje/client/queries/history";
import { dotted } from "@kratje/rules/display/dotted";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { sizeAndSpot } from "@/lib/describe";
import { IconAction } from "../IconAction";
import { Row } from "../Row";
import { describeLine } from "./describe-line";

interface Props {
  line: HistoryLine;
  withBeer: boolean;
  onUndo(line: HistoryLine): void;
}

export const HistoryRow = memo(function HistoryRow({ line, withBeer, onUndo }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { entry, beer, batch } = line;
  const { icon, text } = describeLine(line, t);
  const title = dotted(text, withBeer && beer.name);
  const undoable = !entry.deleted && entry.reason !== "traded";

  return (
    <Row
      icon={icon}
      title={title}
      details={[
        sizeAndSpot(batch, formats, t),
        dotted(formats.moment(entry.at), entry.deleted && t("history.undone")),
      ]}
      tone={entry.deleted ? "faded" : undefined}
      action={
        undoable && (
          <IconAction
            icon="undo"
            label={t("history.undoThis", { what: title })}
            onPress={() => onUndo(line)}
          />
        )
      }
      onPress={withBeer && !beer.deleted ? () => router.navigate(`/beers/${beer.id}`) : undefined}
    />
  );
});
