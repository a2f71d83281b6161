import { searchCatalog } from "@kratje/client/api/catalog-calls";
import { readSearchableCache } from "@kratje/client/catalog/lookup";
import { searchBeers } from "@kratje/rules/search";
import type { CatalogEntry } from "@kratje/schemas";
import { keepPreviousData } from "@tanstack/react-query";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormats } from "@/contexts/language-context";
import { useCellarQuery } from "@/hooks/use-cellar-query";
import { useServerQuery } from "@/hooks/use-server-query";
import { useSettled } from "@/hooks/use-settled";
import { breweryAndStyle } from "@/lib/describe";
import { RowPanel } from "../Panel";
import { Row } from "../Row";
import { Section } from "../Section";

const MOST_SHOWN = 3;
const TYPING_PAUSE_MS = 250;

/** Catalog entries for a half-typed name: the server's if it answers, and otherwise the cache's. */
export function CatalogSuggestions({
  typed,
  onPick,
}: {
  typed: string;
  onPick(entry: CatalogEntry): void;
}): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const query = useSettled(typed, TYPING_PAUSE_MS);
  const cache = useCellarQuery(["cache"], readSearchableCache).data;
  const found = useServerQuery(searchCatalog(query), { placeholderData: keepPreviousData }).data
    ?.entries;
  const entries = useMemo(
    () => found ?? searchBeers(cache ?? [], query).rows.map(({ entry }) => entry),
    [cache, found, query],
  );
  if (entries.length === 0) return null;

  return (
    <View style={styles.belowField}>
      <Section icon="book-open-variant" title={t("catalog.suggestions")}>
        <RowPanel outlined>
          {entries.slice(0, MOST_SHOWN).map((entry) => (
            <Row
              key={entry.id}
              title={entry.name}
              details={[breweryAndStyle(entry, formats)]}
              onPress={() => onPick(entry)}
            />
          ))}
        </RowPanel>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ belowField: { marginTop: 8 } });
