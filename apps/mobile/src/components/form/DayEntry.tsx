import { type PeriodEdge, readDay } from "@kratje/rules/days";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TextInput } from "react-native-paper";
import { useFormats } from "@/contexts/language-context";
import { TARGET } from "@/styles/theme";
import { CalendarSheet } from "./CalendarSheet";
import { useEntry } from "./entry-context";
import { TextEntry } from "./TextEntry";

/** A date that is typed as the label prints it, or picked from a calendar. */
export function DayEntry({ label, edge }: { label: string; edge: PeriodEdge }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { value, change } = useEntry();
  const [picking, setPicking] = useState(false);
  const day = readDay(value, formats.dayOrder, edge);

  function pick(picked: string): void {
    setPicking(false);
    change(formats.typed.day(picked));
  }

  return (
    <>
      <TextEntry
        label={label}
        placeholder={t(`form.dayPattern.${formats.dayOrder}`)}
        inputMode="decimal"
        // Written out in full, so the user sees which day "10-2030" became.
        onBlur={() => day && change(formats.typed.day(day))}
        right={
          <TextInput.Icon
            icon="calendar"
            accessibilityLabel={t("form.openCalendar")}
            forceTextInputFocus={false}
            style={styles.calendar}
            onPress={() => setPicking(true)}
          />
        }
      />
      {picking && (
        <CalendarSheet title={label} day={day} onPick={pick} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { width: TARGET, height: TARGET, margin: 0, borderRadius: TARGET / 2 },
});
