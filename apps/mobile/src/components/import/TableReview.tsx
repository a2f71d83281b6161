import type { Edit } from "@kratje/client/cellar/edit";
import { importDraft } from "@kratje/client/import/import-draft";
import type { OnProgress } from "@kratje/client/import/progress";
import { type Choices, DEFAULT_CHOICES } from "@kratje/rules/import/choices";
import type { Draft } from "@kratje/rules/import/drafts";
import { type ImportPlan, mainList, planImport, tally } from "@kratje/rules/import/import-plan";
import type { Tables } from "@kratje/rules/import/open-file";
import { readTable } from "@kratje/rules/import/read-table";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { RowPanel } from "../Panel";
import { Pill, Pills } from "../Pill";
import { Section } from "../Section";
import { amountsLine } from "./amounts";
import { ChoicesPanel } from "./ChoicesPanel";
import { ColumnRows } from "./ColumnRows";
import { DayQuestion } from "./DayQuestion";
import { FileRow } from "./FileRow";
import type { ImportResult } from "./ImportEnd";
import { PlanSections } from "./PlanSections";
import { type ReviewProps, ReviewScreen } from "./ReviewScreen";
import { usePreview } from "./use-preview";
import { shortened } from "./wording";

export function TableReview({
  tables,
  onStored,
  ...file
}: ReviewProps & { tables: Tables }): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const [{ found, layout }, setTable] = useState({ found: tables[0], layout: tables[0].layout });
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [addRepeats, setAddRepeats] = useState(false);
  const choose = (change: Partial<Choices>): void => setChoices({ ...choices, ...change });

  const { sheet } = found;
  const read = (): Promise<Draft> =>
    readTable({ sheet, layout }, choices, new Date(cellar.now()).getFullYear());
  const preview = usePreview([sheet.name, layout, choices, addRepeats], async (collection) => {
    const draft = await read();
    return { draft, plan: await planImport(draft, collection, addRepeats) };
  });
  const { draft, plan } = preview.data ?? {};
  const { sideRows = [], doubtfulDay } = draft ?? {};

  function obstacleTo({ additions, groups, repeats }: ImportPlan): string | null {
    if (doubtfulDay && !choices.dayOrder)
      return t("importing.dayUnanswered", { text: doubtfulDay });
    if (additions.length + groups.length > 0) return null;
    return t(repeats.length > 0 ? "importing.nothingNew" : "importing.nothingUsable");
  }

  async function store(edit: Edit, onProgress: OnProgress): Promise<ImportResult> {
    const done = await importDraft(edit, draft ?? (await read()), { addRepeats, onProgress });
    const amounts = amountsLine(
      { ...tally(done.plan.additions), batches: 0, groups: done.plan.groups.length },
      t,
    );
    return { title: t("importing.imported"), amounts, list: mainList(done.plan), undo: done.undo };
  }

  const passedOver = t("importing.sideRows", {
    count: sideRows.length,
    rows: shortened(sideRows.join(", ")),
  });
  return (
    <ReviewScreen
      preview={preview}
      confirm={t("importing.confirm")}
      obstacle={plan ? obstacleTo(plan) : null}
      store={store}
      onStored={onStored}
    >
      <RowPanel>
        <FileRow
          {...file}
          details={[
            t(`importing.sources.${layout.source}`),
            sideRows.length > 0 ? passedOver : null,
          ]}
        />
      </RowPanel>
      {tables.length > 1 && (
        <Section title={t("importing.sheet")}>
          <Pills>
            {tables.map((table) => (
              <Pill
                key={table.sheet.name}
                role="radio"
                label={table.sheet.name}
                filled={table === found}
                onPress={() => setTable({ found: table, layout: table.layout })}
              />
            ))}
          </Pills>
        </Section>
      )}
      <ColumnRows
        key={sheet.name}
        found={found}
        layout={layout}
        onChange={(changed) => setTable({ found, layout: changed })}
      />
      {doubtfulDay && (
        <DayQuestion
          text={doubtfulDay}
          answer={choices.dayOrder}
          onAnswer={(dayOrder) => choose({ dayOrder })}
        />
      )}
      {draft && plan && (
        <PlanSections
          plan={plan}
          // The question above stands for this one.
          problems={draft.problems.filter(({ cause }) => cause !== "day_order")}
          addRepeats={addRepeats}
          onAddRepeats={setAddRepeats}
        >
          <ChoicesPanel
            source={layout.source}
            choices={choices}
            used={draft.choicesUsed}
            onChange={choose}
          />
        </PlanSections>
      )}
    </ReviewScreen>
  );
}
