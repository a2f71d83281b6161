import { doublesOf } from "@kratje/rules/own-beers";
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
  const owned = useMemo(
    () => doublesOf({ barcode, name, brewery }, beers).slice(0, MOST_SHOWN),
    [beers, barcode, name, brewery],
  );

  return owned.map(({ id }) => <OwnedBeerCard key={id} id={id} onLeave={onLeave} />);
}
