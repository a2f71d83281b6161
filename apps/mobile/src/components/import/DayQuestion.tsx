import { type DayOrder, readDay } from "@kratje/rules/days";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFormats } from "@/contexts/language-context";
import { Section } from "../Section";
import { Segments } from "../Segments";

interface Props {
  /** A date from the file that can be read both ways. */
  text: string;
  answer: DayOrder | null;
  onAnswer(order: DayOrder | null): void;
}

const ORDERS: DayOrder[] = ["day-first", "month-first"];

export function DayQuestion({ text, answer, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const readings = ORDERS.flatMap((value) => {
    const day = readDay(text, value, "start");
    return day ? { value, label: formats.day(day) } : [];
  });
  return (
    <Section icon="calendar-question" title={t("importing.dayQuestion", { text })}>
      <Segments segments={readings} value={answer} onChange={onAnswer} />
    </Section>
  );
}
