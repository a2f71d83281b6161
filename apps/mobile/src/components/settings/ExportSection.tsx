import { readCollection } from "@kratje/client/queries/records";
import { dayOf } from "@kratje/rules/days";
import { exportCsv } from "@kratje/rules/export/csv";
import { exportJson } from "@kratje/rules/export/json";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Icon } from "react-native-paper";
import { useCellar } from "@/contexts/cellar-context";
import { useFormats } from "@/contexts/language-context";
import { useServices } from "@/contexts/services-context";
import { useAttempt } from "@/hooks/use-attempt";
import { LinkRow } from "../LinkRow";
import { RowPanel } from "../Panel";
import { Row } from "../Row";
import { Section } from "../Section";

const KINDS = {
  json: { icon: "code-json", mimeType: "application/json" },
  csv: { icon: "table", mimeType: "text/csv" },
} as const;

function ExportRow({ kind }: { kind: keyof typeof KINDS }): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const { language } = useFormats();
  const { shareFile } = useServices();
  const { run, busy } = useAttempt({ asNotice: true, faultText: t("settings.exportFailed") });
  const { icon, mimeType } = KINDS[kind];

  async function share(): Promise<void> {
    const collection = await cellar.read(readCollection);
    const now = new Date(cellar.now());
    const text =
      kind === "json"
        ? exportJson(collection, now.toISOString())
        : await exportCsv(collection, language);
    await shareFile({ name: `kratje-${dayOf(now)}.${kind}`, mimeType, text });
  }

  return (
    <Row
      icon={icon}
      title={t(`settings.${kind}`)}
      details={[t(`settings.${kind}Use`)]}
      onPress={() => run(share)}
    >
      {busy ? (
        <ActivityIndicator size={20} aria-label={t("common.loading")} />
      ) : (
        <Icon source="export-variant" size={20} />
      )}
    </Row>
  );
}

export function ExportSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t("settings.collection")}>
      <RowPanel>
        <LinkRow
          href="/import"
          icon="file-import-outline"
          title={t("importing.entry")}
          details={[t("importing.entryUse")]}
        />
        <ExportRow kind="json" />
        <ExportRow kind="csv" />
      </RowPanel>
    </Section>
  );
}
