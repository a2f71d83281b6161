import { useState } from "react";

/**
 * Props for a text input whose text is kept elsewhere. A sheet passes new props on one render late,
 * and until then a phone would put the old text back, which breaks the caret and the keyboard.
 */
export function useEchoed(
  value: string,
  onChange: (text: string) => void,
): { value: string; onChangeText(text: string): void } {
  const [texts, setTexts] = useState({ given: value, shown: value });
  if (value !== texts.given) setTexts({ given: value, shown: value });
  return {
    value: texts.shown,
    onChangeText(shown) {
      setTexts({ given: value, shown });
      onChange(shown);
    },
  };
}
