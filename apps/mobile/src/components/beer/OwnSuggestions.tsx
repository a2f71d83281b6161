import { type ReactNode, useMemo } from "react";
import { useKratjeSelector } from "@/store";
import { selectBeers } from "@/store/listing";
import { useFieldContext } from "../form/entry-context";
import { Suggestions } from "../form/Suggestions";

/** Completes a brewery or style from the user's own beers, once they start typing. */
export function OwnSuggestions({ of }: { of: "brewery" | "style" }): ReactNode {
  const { value, meta } = useFieldContext<string>().state;
  const beers = useKratjeSelector(selectBeers);
  const values = useMemo(() => beers.map((beer) => beer[of]), [beers, of]);
  return meta.isDirty && value.trim() !== "" && <Suggestions from={values} />;
}
