import { suggest } from "@kratje/rules/suggestions";
import { type ReactNode, useMemo } from "react";
import { useKratjeSelector } from "@/store";
import { selectBeers } from "@/store/listing";
import { useFieldContext } from "../form/entry-context";
import { Shortcuts } from "../form/Shortcuts";

const MOST_SHOWN = 3;

/** Completes a brewery or style from the user's own beers, once they start typing. */
export function OwnSuggestions({ of }: { of: "brewery" | "style" }): ReactNode {
  const { value, meta } = useFieldContext<string>().state;
  const beers = useKratjeSelector(selectBeers);
  const typed = meta.isDirty ? value.trim() : "";
  const suggestions = useMemo(
    () =>
      typed
        ? suggest(
            beers.map((beer) => beer[of]),
            typed,
            MOST_SHOWN,
          )
        : [],
    [beers, of, typed],
  );
  return <Shortcuts values={suggestions} />;
}
