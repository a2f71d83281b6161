import { dotted } from "@kratje/rules/display/dotted";
import { countField, LIMITS } from "@kratje/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useFormats } from "@/contexts/language-context";
import { sizeAndYear } from "@/lib/describe";
import { asWhole, required } from "@/lib/forms/inputs";
import { FormSheet } from "../form/FormSheet";
import { useEntryForm } from "../form/use-entry-form";
import type { BatchToCount } from "./use-batches-at";

interface Props extends BatchToCount {
  counted: number | undefined;
  save(counted: number): Promise<void>;
  onClose(): void;
}

export function CorrectionSheet({ beer, batch, counted, save, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { form, submission } = useEntryForm({
    initial: { count: String(counted ?? batch.count) },
    schema: z.object({ count: required(asWhole(t, countField)) }),
    save: ({ count }) => save(count),
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={t("stockTake.howMany")}
      subtitle={dotted(beer.name, sizeAndYear(batch, formats))}
      submission={submission}
      onClose={onClose}
    >
      <form.AppField name="count">
        {({ CountEntry }) => <CountEntry label={t("batch.count")} min={0} max={LIMITS.count} />}
      </form.AppField>
    </FormSheet>
  );
}
