import { lookupKeys, typedBarcodeKey } from "@kratje/rules/barcodes";
import { beerIdentity } from "@kratje/rules/beer-identity";
import { sortKey, tidyText } from "@kratje/rules/text";
import type { Beer } from "@kratje/schemas";
import type { Href } from "expo-router";
import { type ReactNode, useMemo } from "react";
import type { BeerTexts } from "@/lib/forms/beer";
import { useKratjeSelector } from "@/store";
import { selectBeers } from "@/store/listing";
import { OwnedBeerCard } from "./OwnedBeerCard";

// Some breweries print one barcode on every vintage, and the form has to stay in reach.
const MOST_SHOWN = 3;

interface Props {
  texts: BeerTexts;
  onLeave(own: Beer, href: Href): void;
}

/** Shows the user's own beers with the form's barcode, or its name and brewery, to prevent a double. */
export function AlreadyOwned({ texts: { barcode, name, brewery }, onLeave }: Props): ReactNode {
  const beers = useKratjeSelector(selectBeers);
  const owned = useMemo(() => {
    const reading = typedBarcodeKey(barcode);
    const keys = new Set<string | null>("key" in reading ? lookupKeys(reading.key) : []);
    const nameKey = sortKey(tidyText(name));
    const identity = beerIdentity({ name, brewery });
    return beers
      .filter(
        (beer) =>
          keys.has(beer.barcode) || (beer.sort_key === nameKey && beerIdentity(beer) === identity),
      )
      .sort((a, b) => b.bottles - a.bottles)
      .slice(0, MOST_SHOWN);
  }, [beers, barcode, name, brewery]);

  return owned.map(({ id }) => <OwnedBeerCard key={id} id={id} onLeave={onLeave} />);
}
