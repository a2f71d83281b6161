import { addBeer } from "@kratje/client/edits/beers";
import type { Beer } from "@kratje/schemas";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNoticeable } from "@/hooks/use-noticeable";
import { CatalogSuggestions } from "../catalog/CatalogSuggestions";
import { Detail } from "../Detail";
import { FormScreen } from "../form/FormScreen";
import { AlreadyOwned } from "./AlreadyOwned";
import { BeerEntries } from "./BeerEntries";
import { useBeerForm } from "./use-beer-form";
import { useCatalogFill } from "./use-catalog-fill";

export function NewBeerForm({ prefill }: { prefill: Partial<Beer> }): ReactNode {
  const { t } = useTranslation();
  const beerForm = useBeerForm({
    beer: prefill,
    store: addBeer,
    onSaved: (id) => router.replace(`/beers/${id}`),
  });
  const { form, submission, lookup } = beerForm;
  const { sought, pick } = useCatalogFill(beerForm);
  const stillAsking = useNoticeable(lookup.asking && !lookup.entry);

  function leaveFor(href: Href): void {
    submission.finish();
    router.replace(href);
  }

  return (
    <FormScreen title={t("beer.new")} submission={submission}>
      <form.Subscribe selector={(state) => state.values}>
        {(texts) => <AlreadyOwned texts={texts} onLeave={leaveFor} />}
      </form.Subscribe>
      <BeerEntries {...beerForm}>
        {stillAsking && <Detail>{t("catalog.asking")}</Detail>}
        {sought && <CatalogSuggestions typed={sought} onPick={pick} />}
      </BeerEntries>
    </FormScreen>
  );
}
