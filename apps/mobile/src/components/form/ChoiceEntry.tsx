import type { ReactNode } from "react";
import { Section } from "../Section";
import { type Segment, Segments } from "../Segments";
import { useEntry } from "./entry-context";

export function ChoiceEntry({
  label,
  segments,
}: {
  label: string;
  segments: Segment<string>[];
}): ReactNode {
  const { value, change } = useEntry();
  return (
    <Section title={label}>
      <Segments segments={segments} value={value} onChange={change} />
    </Section>
  );
}
