import { dayOf } from "@kratje/rules/days";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { Calendar, en, enGB, nl, registerTranslation } from "react-native-paper-dates";
import { useFormats } from "@/contexts/language-context";
import { useToday } from "@/hooks/use-today";
import { type KratjeTheme, SPACE, TARGET } from "@/styles/theme";
import { useKratjeTheme } from "@/styles/themed";
import { Sheet } from "../Sheet";

registerTranslation("en-US", en);
registerTranslation("en-GB", enGB);
registerTranslation("nl", nl);

interface Props {
  title: string;
  day: string | null;
  onPick(day: string): void;
  onClose(): void;
}

const YEARS_BACK = 6;
const YEARS_AHEAD = 23;

/** The calendar fades the month's name below a readable contrast, and makes it a low target. */
function withPlainMonth({ colors, fonts, ...theme }: KratjeTheme): KratjeTheme {
  return {
    ...theme,
    colors: { ...colors, onSurfaceVariant: colors.onSurface },
    fonts: { ...fonts, titleSmall: { ...fonts.titleMedium, lineHeight: TARGET } },
  };
}

export function CalendarSheet({ title, day, onPick, onClose }: Props): ReactNode {
  const formats = useFormats();
  const theme = useKratjeTheme();
  const calendarTheme = useMemo(() => withPlainMonth(theme), [theme]);
  const today = useToday();
  const years = [today, day ?? today].map((shown) => parseISO(shown).getFullYear());

  const calendar = (
    <View style={styles.sixWeeks}>
      <ThemeProvider theme={calendarTheme}>
        <Calendar
          mode="single"
          locale={formats.locale}
          startWeekOnMonday={formats.dayOrder === "day-first"}
          startYear={Math.min(...years) - YEARS_BACK}
          endYear={Math.max(...years) + YEARS_AHEAD}
          date={day ? parseISO(day) : undefined}
          onChange={({ date }) => date && onPick(dayOf(date))}
        />
      </ThemeProvider>
    </View>
  );

  // It scrolls by itself, so it stays out of the sheet's scrolling body.
  return <Sheet title={title} footer={calendar} onClose={onClose} />;
}

const styles = StyleSheet.create({
  sixWeeks: { height: 436, marginHorizontal: -SPACE, marginTop: -24 },
});
