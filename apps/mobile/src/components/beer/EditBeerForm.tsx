import { editBeer } from "@kratje/client/edits/beers";
import type { Beer } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { changedFields } from "@/lib/changed-fields";
import { goBack } from "@/lib/go-back";
import { FormScreen } from "../form/FormScreen";
import { BeerEntries } from "./BeerEntries";
import { useBeerForm } from "./use-beer-form";

export function EditBeerForm({ beer }: { beer: Beer }): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const [opened] = useState(beer);
  const { form, submission } = useBeerForm({
    beer: opened,
    save: (values) =>
      cellar.write((edit) => editBeer(edit, beer.id, changedFields(opened, values))),
    onSaved: goBack,
  });

  return (
    <FormScreen title={t("beer.edit")} submission={submission}>
      <BeerEntries form={form} />
    </FormScreen>
  );
}
