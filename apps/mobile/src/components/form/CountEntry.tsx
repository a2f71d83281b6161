import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Counter } from "../Counter";
import { Problem } from "../Problem";
import { Section } from "../Section";
import { useEntry } from "./entry-context";
import { Shortcuts } from "./Shortcuts";

interface Props {
  label: string;
  min: number;
  max: number;
  shortcuts?: number[];
}

export function CountEntry({ shortcuts, ...counter }: Props): ReactNode {
  const { value, problem, change } = useEntry();
  return (
    <Section title={counter.label}>
      <View style={styles.entry}>
        <Counter {...counter} value={value} onChange={change} />
        <Problem>{problem}</Problem>
        {shortcuts && <Shortcuts values={shortcuts} />}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ entry: { alignItems: "center", gap: 6 } });
