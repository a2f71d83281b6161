import { addBeer, editBeer } from "@kratje/client/edits/beers";
import type { Beer } from "@kratje/schemas";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useNoticeable } from "@/hooks/use-noticeable";
import { CatalogSuggestions } from "../catalog/CatalogSuggestions";
import { Detail } from "../Detail";
import { FormScreen } from "../form/FormScreen";
import { AlreadyOwned } from "./AlreadyOwned";
import { BeerEntries } from "./BeerEntries";
import { useBeerForm } from "./use-beer-form";
import { useCatalogFill } from "./use-catalog-fill";

const EXTRAS = ["style", "abv", "notes"] as const;

export function NewBeerForm({ prefill }: { prefill: Partial<Beer> }): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const { run } = useAttempt({ asNotice: true });
  const beerForm = useBeerForm({
    beer: prefill,
    store: addBeer,
    onSaved: (id) => router.replace(`/beers/${id}`),
  });
  const { form, submission, catalog } = beerForm;
  const { sought, pick } = useCatalogFill(beerForm);
  const stillAsking = useNoticeable(catalog.asking && !catalog.entry);

  async function leaveFor({ id, barcode }: Beer, href: Href): Promise<void> {
    // So that the next scan finds it.
    if (!barcode) await cellar.write((edit) => editBeer(edit, id, { barcode: catalog.barcode }));
    // What was typed to find the beer has done its job. For anything more, the user is asked.
    if (!EXTRAS.some((field) => form.getFieldMeta(field)?.isDirty)) submission.finish();
    router.replace(href);
  }

  return (
    <FormScreen title={t("beer.new")} submission={submission}>
      <form.Subscribe selector={(state) => state.values}>
        {(texts) => (
          <AlreadyOwned texts={texts} onLeave={(own, href) => run(() => leaveFor(own, href))} />
        )}
      </form.Subscribe>
      <BeerEntries {...beerForm}>
        {stillAsking && <Detail>{t("catalog.asking")}</Detail>}
        {sought && <CatalogSuggestions typed={sought} onPick={pick} />}
      </BeerEntries>
    </FormScreen>
  );
}
