import type { ReactNode } from "react";
import { z } from "zod";
import { type Reader, required } from "@/lib/forms/inputs";
import { FormSheet } from "./FormSheet";
import { useEntryForm } from "./use-entry-form";

interface Props {
  title: string;
  label: string;
  name?: string;
  read: Reader<string>;
  save(name: string): Promise<unknown>;
  onClose(): void;
}

export function NameSheet({ title, label, name = "", read, save, onClose }: Props): ReactNode {
  const { form, submission } = useEntryForm({
    initial: { name },
    schema: z.object({ name: required(read) }),
    save: (values) => save(values.name),
    onSaved: onClose,
  });

  return (
    <FormSheet title={title} submission={submission} onClose={onClose}>
      <form.AppField name="name">
        {({ TextEntry }) => (
          <TextEntry
            label={label}
            autoFocus
            enterKeyHint="done"
            onSubmitEditing={submission.submit}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
