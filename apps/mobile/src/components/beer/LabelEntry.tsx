import type { Label } from "@kratje/schemas";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextEntry } from "../form/TextEntry";
import { OwnSuggestions } from "./OwnSuggestions";

export const LABEL_FIELDS = ["name", "brewery", "style", "abv"] as const;

export function LabelEntry({
  field,
  children,
}: PropsWithChildren<{ field: keyof Label }>): ReactNode {
  const { t } = useTranslation();
  if (field === "abv") return <TextEntry label={t("beer.abv")} inputMode="decimal" />;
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
