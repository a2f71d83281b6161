import { editBeer } from "@kratje/client/edits/beers";
import type { Beer } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { changedFields } from "@/lib/changed-fields";
import { goBack } from "@/lib/go-back";
import { FormScreen } from "../form/FormScreen";
import { BeerEntries } from "./BeerEntries";
import { useBeerForm } from "./use-beer-form";

export function EditBeerForm({ beer }: { beer: Beer }): ReactNode {
  const { t } = useTranslation();
  const [opened] = useState(beer);
  const beerForm = useBeerForm({
    beer: opened,
    store: (edit, values) => editBeer(edit, beer.id, changedFields(opened, values)),
    onSaved: goBack,
  });

  return (
    <FormScreen title={t("beer.edit")} submission={beerForm.submission}>
      <BeerEntries {...beerForm} />
    </FormScreen>
  );
}
