import { addTasting, deleteTasting, editTasting } from "@kratje/client/edits/tastings";
import { dayOf } from "@kratje/rules/days";
import type { Beer, Tasting } from "@kratje/schemas";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useFormats } from "@/contexts/language-context";
import { useToday } from "@/hooks/use-today";
import { useUndoable } from "@/hooks/use-undoable";
import { changedFields } from "@/lib/changed-fields";
import { tastingFormSchema } from "@/lib/forms/tasting";
import { ActionButton } from "../ActionButton";
import { FormSheet } from "../form/FormSheet";
import { useEntryForm } from "../form/use-entry-form";
import { StarPicker } from "./StarPicker";

interface Props {
  beer: Beer;
  /** Absent for a new one. */
  tasting?: Tasting;
  onClose(): void;
}

export function TastingSheet({ beer, tasting, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const formats = useFormats();
  const undoably = useUndoable();
  const today = useToday();
  const openedDay = tasting ? dayOf(parseISO(tasting.at)) : today;

  const { form, submission } = useEntryForm({
    initial: {
      rating: tasting?.rating ?? null,
      note: tasting?.note ?? "",
      day: formats.typed.day(openedDay),
    },
    schema: tastingFormSchema(t, formats, today),
    save({ day, ...verdict }) {
      // Noon is the same day in nearly every time zone that the phone may travel to.
      const fields =
        day === openedDay ? verdict : { ...verdict, at: parseISO(`${day}T12:00`).toISOString() };
      return cellar.write<unknown>((edit) =>
        tasting
          ? editTasting(edit, tasting.id, changedFields(tasting, fields))
          : addTasting(edit, beer.id, fields),
      );
    },
    onSaved: onClose,
  });

  function remove({ id }: Tasting): void {
    undoably(t("tasting.deleted"), (edit) => deleteTasting(edit, id));
    onClose();
  }

  return (
    <FormSheet
      title={t("tasting.one")}
      subtitle={beer.name}
      submission={submission}
      onClose={onClose}
    >
      <form.Field name="rating">
        {(field) => <StarPicker rating={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.AppField name="note">
        {({ TextEntry }) => <TextEntry label={t("tasting.note")} multiline />}
      </form.AppField>
      <form.AppField name="day">
        {({ DayEntry }) => <DayEntry label={t("tasting.day")} edge="start" />}
      </form.AppField>
      {tasting && (
        <ActionButton
          tone="quietDanger"
          icon="delete-outline"
          label={t("common.delete")}
          onPress={() => remove(tasting)}
        />
      )}
    </FormSheet>
  );
}
