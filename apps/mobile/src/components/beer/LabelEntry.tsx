import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextEntry } from "../form/TextEntry";
import { OwnSuggestions } from "./OwnSuggestions";

export function LabelEntry({
  field,
  children,
}: PropsWithChildren<{ field: "name" | "brewery" | "style" }>): ReactNode {
  const { t } = useTranslation();
  return (
    // Autocorrect would "fix" most beer names.
    <TextEntry
      label={t(`beer.${field}`)}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="off"
    >
      {field !== "name" && <OwnSuggestions of={field} />}
      {children}
    </TextEntry>
  );
}
