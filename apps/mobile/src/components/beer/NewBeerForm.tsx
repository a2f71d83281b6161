import { addBeer } from "@kratje/client/edits/beers";
import type { Beer } from "@kratje/schemas";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { FormScreen } from "../form/FormScreen";
import { AlreadyOwned } from "./AlreadyOwned";
import { BeerEntries } from "./BeerEntries";
import { useBeerForm } from "./use-beer-form";

export function NewBeerForm({ prefill }: { prefill: Partial<Beer> }): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const { form, submission } = useBeerForm({
    beer: prefill,
    save: (values) => cellar.write((edit) => addBeer(edit, values)),
    onSaved: (id) => router.replace(`/beers/${id}`),
  });

  function leaveFor(href: Href): void {
    submission.finish();
    router.replace(href);
  }

  return (
    <FormScreen title={t("beer.new")} submission={submission}>
      <form.Subscribe selector={(state) => state.values}>
        {(texts) => <AlreadyOwned texts={texts} onLeave={leaveFor} />}
      </form.Subscribe>
      <BeerEntries form={form} />
    </FormScreen>
  );
}
