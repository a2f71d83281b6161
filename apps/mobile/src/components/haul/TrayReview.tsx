import { removeFromTray, type TrayLine } from "@kratje/client/haul/tray";
import { unpackTray } from "@kratje/client/haul/unpack";
import { totalBottles } from "@kratje/rules/counts";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useNotify } from "@/contexts/notice-context";
import { useOverlays } from "@/contexts/overlay-context";
import { useAttempt } from "@/hooks/use-attempt";
import { usePlaceSegments } from "@/hooks/use-place-segments";
import { useUndoable } from "@/hooks/use-undoable";
import { goBack } from "@/lib/go-back";
import { ActionButton } from "../ActionButton";
import { Detail } from "../Detail";
import { IconAction } from "../IconAction";
import { RowPanel } from "../Panel";
import { Problem } from "../Problem";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { Section } from "../Section";
import { Segments } from "../Segments";
import { Signpost } from "../Signpost";
import { TrayItemSheet } from "./TrayItemSheet";
import { TrayRow } from "./TrayRow";

export function TrayReview({ lines }: { lines: TrayLine[] }): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const notify = useNotify();
  const undoably = useUndoable();
  const places = usePlaceSegments();
  const { absorbTaps } = useOverlays();
  const { run, busy, failure } = useAttempt();
  const [place, setPlace] = useState(cellar.state().lastPlace);
  const [editing, setEditing] = useState<TrayLine | null>(null);
  const unnamed = lines.filter(({ label }) => !label);
  const named = lines.filter(({ label }) => label);

  async function unpack(): Promise<void> {
    notify({
      text: t("addBottles.done", { count: await cellar.write((edit) => unpackTray(edit, place)) }),
    });
    absorbTaps();
    if (unnamed.length === 0) router.dismissTo("/");
  }

  function remove({ barcode }: TrayLine): void {
    absorbTaps();
    undoably(t("haul.removed"), (edit) => removeFromTray(edit, barcode));
  }

  if (lines.length === 0) {
    return (
      <Screen title={t("haul.tray")}>
        <Signpost icon="package-variant" title={t("haul.empty")}>
          <ActionButton icon="barcode-scan" label={t("lists.scanBottle")} onPress={goBack} />
        </Signpost>
      </Screen>
    );
  }
  return (
    <Screen
      title={t("haul.tray")}
      footer={
        <>
          <Problem>{failure}</Problem>
          {unnamed.length > 0 && <Detail>{t("haul.unnamedStay")}</Detail>}
          {named.length > 0 && (
            <ActionButton
              label={t("haul.save", { count: totalBottles(named) })}
              busy={busy}
              onPress={() => run(unpack)}
            />
          )}
        </>
      }
    >
      <ScrollBody>
        <Section title={t("batch.place")}>
          <Segments segments={places} value={place} onChange={setPlace} />
        </Section>
        <RowPanel>
          {[...unnamed, ...named].map((line) => (
            <TrayRow
              key={line.barcode}
              line={line}
              onPress={() => setEditing(line)}
              action={
                <IconAction
                  icon="close"
                  label={t("trade.leaveOut", { name: line.label?.name ?? line.barcode })}
                  onPress={() => remove(line)}
                />
              }
            />
          ))}
        </RowPanel>
      </ScrollBody>
      {editing && <TrayItemSheet line={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
