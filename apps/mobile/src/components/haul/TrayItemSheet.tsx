import { changeTrayItem, type TrayLine } from "@kratje/client/haul/tray";
import { LIMITS, quantityField, sizeField } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { beerFormSchema } from "@/lib/forms/beer";
import { asWhole, required } from "@/lib/forms/inputs";
import { SizeEntry } from "../batch/SizeEntry";
import { LabelEntry } from "../beer/LabelEntry";
import { FormSheet } from "../form/FormSheet";
import { useEntryForm } from "../form/use-entry-form";

export function TrayItemSheet({ line, onClose }: { line: TrayLine; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const { name = "", brewery = null, style = null, abv = null } = line.label ?? {};
  const { form, submission } = useEntryForm({
    initial: {
      name,
      brewery: brewery ?? "",
      count: String(line.count),
      size_ml: String(line.size_ml),
    },
    schema: beerFormSchema(t)
      .pick({ name: true, brewery: true })
      .extend({
        count: required(asWhole(t, quantityField)),
        size_ml: required(asWhole(t, sizeField)),
      }),
    save: ({ count, size_ml, ...names }) =>
      cellar.write((edit) =>
        changeTrayItem(edit, line.barcode, { count, size_ml, label: { ...names, style, abv } }),
      ),
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={name || t("haul.unknown")}
      subtitle={line.barcode}
      submission={submission}
      onClose={onClose}
    >
      {!line.own &&
        (["name", "brewery"] as const).map((field) => (
          <form.AppField key={field} name={field}>
            {() => <LabelEntry field={field} />}
          </form.AppField>
        ))}
      <form.AppField name="size_ml">{() => <SizeEntry />}</form.AppField>
      <form.AppField name="count">
        {({ CountEntry }) => <CountEntry label={t("batch.count")} min={1} max={LIMITS.count} />}
      </form.AppField>
    </FormSheet>
  );
}
