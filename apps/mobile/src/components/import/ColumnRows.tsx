import { dotted } from "@kratje/rules/display/dotted";
import { type ColumnSample, sampleColumns } from "@kratje/rules/import/column-samples";
import { type Field, FIELDS } from "@kratje/rules/import/fields";
import { assignColumn } from "@kratje/rules/import/headers";
import { columnCount, type Layout, likelyHeaderAt } from "@kratje/rules/import/layout";
import type { Table } from "@kratje/rules/import/open-file";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "react-native-paper";
import { Badge } from "../Badge";
import { Detail } from "../Detail";
import { RowPanel } from "../Panel";
import { Pill, Pills } from "../Pill";
import { Row } from "../Row";
import { Section } from "../Section";
import { Sheet } from "../Sheet";
import { SwitchRow } from "../SwitchRow";
import { shortened } from "./wording";

interface Props {
  /** With the layout that was recognised. */
  found: Table;
  layout: Layout;
  onChange(layout: Layout): void;
}

export function ColumnRows({ found, layout, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(layout.columns.name === undefined);
  const [asked, setAsked] = useState<ColumnSample | null>(null);
  const columns = sampleColumns({ sheet: found.sheet, layout });
  const headerAt = found.layout.headerAt ?? likelyHeaderAt(found.sheet);

  const titleOf = ({ header, letter }: ColumnSample): string =>
    shortened(header) || t("importing.column", { letter });
  const examplesOf = ({ examples }: ColumnSample): string => shortened(dotted(...examples));

  function assign({ position }: ColumnSample, field: Field | null): void {
    onChange({ ...layout, columns: assignColumn(layout.columns, position, field) });
    setAsked(null);
  }

  return (
    <>
      <RowPanel>
        <Row
          icon="view-column-outline"
          title={t("importing.columns")}
          details={[
            t("importing.columnsUsed", { used: columnCount(layout), total: columns.length }),
          ]}
          onPress={() => setUnfolded(!unfolded)}
        >
          <Icon source={unfolded ? "chevron-up" : "chevron-down"} size={22} />
        </Row>
        {unfolded && layout.source === "other" && (
          <SwitchRow
            title={t("importing.hasHeader", { row: headerAt + 1 })}
            on={layout.headerAt !== null}
            onChange={(on) => onChange({ ...layout, headerAt: on ? headerAt : null })}
          />
        )}
        {unfolded &&
          columns.map((column) => (
            <Row
              key={column.position}
              title={titleOf(column)}
              details={[examplesOf(column)]}
              onPress={() => setAsked(column)}
            >
              {column.field ? (
                <Badge text={t(`importing.fields.${column.field}`)} />
              ) : (
                <Detail>{t("importing.unused")}</Detail>
              )}
            </Row>
          ))}
      </RowPanel>
      {asked && (
        <Sheet title={titleOf(asked)} subtitle={examplesOf(asked)} onClose={() => setAsked(null)}>
          <Section title={t("importing.columnHolds")}>
            <Pills>
              {[...FIELDS, null].map((field) => (
                <Pill
                  key={field}
                  role="radio"
                  label={t(field ? `importing.fields.${field}` : "importing.unused")}
                  filled={field === asked.field}
                  onPress={() => assign(asked, field)}
                />
              ))}
            </Pills>
          </Section>
        </Sheet>
      )}
    </>
  );
}
