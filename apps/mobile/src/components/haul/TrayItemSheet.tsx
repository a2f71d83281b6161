import { changeTrayItem, type TrayLine } from "@kratje/client/haul/tray";
import { LIMITS, quantityField, sizeField } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useFormats } from "@/contexts/language-context";
import { labelFormSchema, labelTexts } from "@/lib/forms/beer";
import { asWhole, required } from "@/lib/forms/inputs";
import { SizeEntry } from "../batch/SizeEntry";
import { LABEL_FIELDS, LabelEntry } from "../beer/LabelEntry";
import { SubmitSwitch } from "../catalog/SubmitSwitch";
import { useContribution } from "../catalog/use-contribution";
import { FormSheet } from "../form/FormSheet";
import { useEntryForm } from "../form/use-entry-form";

export function TrayItemSheet({ line, onClose }: { line: TrayLine; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const formats = useFormats();
  const catalog = useContribution(line.barcode);
  const schema = labelFormSchema(t).extend({
    count: required(asWhole(t, quantityField)),
    size_ml: required(asWhole(t, sizeField)),
  });
  const { form, submission } = useEntryForm({
    initial: {
      ...labelTexts(line.label ?? {}, formats),
      count: String(line.count),
      size_ml: String(line.size_ml),
    },
    schema,
    save: ({ count, size_ml, ...label }) =>
      cellar.write(async (edit) => {
        await catalog.queueIfOn(edit, label);
        await changeTrayItem(edit, line.barcode, { count, size_ml, label });
      }),
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={line.label?.name ?? t("haul.unknown")}
      subtitle={line.barcode}
      submission={submission}
      onClose={onClose}
    >
      {!line.own && (
        <>
          {LABEL_FIELDS.map((field) => (
            <form.AppField key={field} name={field}>
              {() => <LabelEntry field={field} />}
            </form.AppField>
          ))}
          <form.Subscribe selector={(state) => state.values}>
            {(texts) => <SubmitSwitch catalog={catalog} label={schema.safeParse(texts).data} />}
          </form.Subscribe>
        </>
      )}
      <form.AppField name="size_ml">{() => <SizeEntry />}</form.AppField>
      <form.AppField name="count">
        {({ CountEntry }) => <CountEntry label={t("batch.count")} min={1} max={LIMITS.count} />}
      </form.AppField>
    </FormSheet>
  );
}
