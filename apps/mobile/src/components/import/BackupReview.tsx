import type { Edit } from "@kratje/client/cellar/edit";
import type { OnProgress } from "@kratje/client/import/progress";
import { restoreBackup } from "@kratje/client/import/restore-backup";
import type { Backup } from "@kratje/rules/import/files/backup";
import { countRecords, planRestore } from "@kratje/rules/import/restore-plan";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { breweryAndStyle } from "@/lib/describe";
import { Intro } from "../Intro";
import { RowPanel } from "../Panel";
import { Problem } from "../Problem";
import { Row } from "../Row";
import { SwitchRow } from "../SwitchRow";
import { Excerpt } from "./Excerpt";
import { FileRow } from "./FileRow";
import type { ImportResult } from "./ImportEnd";
import { type ReviewProps, ReviewScreen } from "./ReviewScreen";
import { Totals } from "./Totals";
import { usePreview } from "./use-preview";

export function BackupReview({
  backup,
  onStored,
  ...file
}: ReviewProps & { backup: Backup }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [bringBack, setBringBack] = useState(false);
  const preview = usePreview([bringBack], (device) =>
    planRestore(backup.collection, device, bringBack),
  );
  const plan = preview.data;
  const changesNothing = plan && countRecords(plan.changes) === 0 && !bringBack;

  async function store(edit: Edit, onProgress: OnProgress): Promise<ImportResult> {
    const done = await restoreBackup(edit, backup, { bringBack, onProgress });
    const count = done.newBeers + (bringBack ? done.deletedSince.length : 0);
    return {
      title: t("importing.restored"),
      amounts: count > 0 ? t("importing.beersBack", { count }) : "",
    };
  }

  const offer = (
    <SwitchRow title={t("importing.bringBack")} on={bringBack} onChange={setBringBack} />
  );
  return (
    <ReviewScreen
      preview={preview}
      confirm={t("importing.restore")}
      obstacle={
        changesNothing
          ? t(plan.deletedSince.length > 0 ? "importing.onlyDeleted" : "importing.nothingNew")
          : null
      }
      store={store}
      onStored={onStored}
    >
      <RowPanel>
        <FileRow
          {...file}
          details={[t("importing.exportedOn", { day: formats.day(backup.exportedAt) })]}
        />
        {/* Where these beers don't fit, the way back must stay in view. */}
        {!plan && bringBack && offer}
      </RowPanel>
      {plan && (
        <>
          <Totals
            {...plan.contents}
            beersLabel={t("importing.beers")}
            beersDetail={t("importing.newHere", { total: plan.newBeers })}
          />
          <Intro icon="call-merge" text={`${t("importing.merges")} ${t("importing.noUndo")}`} />
          {plan.leavingBeers > 0 && (
            <Problem>{t("importing.leaving", { count: plan.leavingBeers })}</Problem>
          )}
          <Excerpt
            title={t("importing.deletedSince")}
            items={plan.deletedSince}
            renderItem={(beer) => (
              <Row title={beer.name} details={[breweryAndStyle(beer, formats)]} />
            )}
          >
            {offer}
          </Excerpt>
        </>
      )}
    </ReviewScreen>
  );
}
