import type { ReactNode } from "react";
import { Pill, Pills } from "../Pill";
import { useEntry } from "./entry-context";

/** Values that fill the field with one tap. */
export function Shortcuts({ values }: { values: readonly (string | number)[] }): ReactNode {
  const { value, change } = useEntry();
  if (values.length === 0) return null;
  return (
    <Pills>
      {values.map(String).map((shortcut) => (
        <Pill
          key={shortcut}
          label={shortcut}
          filled={shortcut === value}
          onPress={() => change(shortcut)}
        />
      ))}
    </Pills>
  );
}
