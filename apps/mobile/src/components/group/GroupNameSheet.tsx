import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { asName, required } from "@/lib/forms/inputs";
import { FormSheet } from "../form/FormSheet";
import { useEntryForm } from "../form/use-entry-form";

interface Props {
  title: string;
  name?: string;
  save(name: string): Promise<unknown>;
  onClose(): void;
}

export function GroupNameSheet({ title, name = "", save, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { form, submission } = useEntryForm({
    initial: { name },
    schema: z.object({ name: required(asName(t)) }),
    save: (values) => save(values.name),
    onSaved: onClose,
  });

  return (
    <FormSheet title={title} submission={submission} onClose={onClose}>
      <form.AppField name="name">
        {({ TextEntry }) => (
          <TextEntry
            label={t("groups.name")}
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={submission.submit}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
