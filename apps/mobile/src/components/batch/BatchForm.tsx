import type { Batch, Beer } from "@kratje/schemas";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { MoveOffer } from "../beer/MoveOffer";
import { FormScreen } from "../form/FormScreen";
import { Section } from "../Section";
import { BatchEntries } from "./BatchEntries";
import { useBatchForm } from "./use-batch-form";

export function BatchForm({ beer, batch }: { beer: Beer; batch?: Batch }): ReactNode {
  const { t } = useTranslation();
  const [offering, setOffering] = useState(false);
  const showBeer = (): void => router.dismissTo(`/beers/${beer.id}`);
  const { form, submission } = useBatchForm({
    beerId: beer.id,
    batch,
    onSaved: (gained) => (gained > 0 && beer.list !== "stock" ? setOffering(true) : showBeer()),
  });

  return (
    <FormScreen title={t(batch ? "batch.edit" : "batch.new")} submission={submission}>
      <Section title={beer.name}>
        <BatchEntries form={form} />
      </Section>
      {offering && <MoveOffer beer={beer} to="stock" onClose={showBeer} />}
    </FormScreen>
  );
}
