import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useListSegments } from "@/hooks/use-list-segments";
import { SubmitSwitch } from "../catalog/SubmitSwitch";
import { Panel } from "../Panel";
import { LABEL_FIELDS, LabelEntry } from "./LabelEntry";
import type { BeerForm } from "./use-beer-form";

/** The children come under the name. */
export function BeerEntries({
  form,
  schema,
  catalog,
  children,
}: PropsWithChildren<BeerForm>): ReactNode {
  const { t } = useTranslation();
  const lists = useListSegments();

  return (
    <Panel>
      {LABEL_FIELDS.map((field) => (
        <form.AppField key={field} name={field}>
          {() => <LabelEntry field={field}>{field === "name" && children}</LabelEntry>}
        </form.AppField>
      ))}
      <form.AppField name="barcode">
        {({ TextEntry }) => <TextEntry label={t("beer.barcode")} inputMode="numeric" />}
      </form.AppField>
      <form.Subscribe selector={(state) => state.values}>
        {(texts) => <SubmitSwitch catalog={catalog} label={schema.safeParse(texts).data} />}
      </form.Subscribe>
      <form.AppField name="list">
        {({ ChoiceEntry }) => <ChoiceEntry label={t("beer.list")} segments={lists} />}
      </form.AppField>
      <form.AppField name="notes">
        {({ TextEntry }) => <TextEntry label={t("beer.notes")} multiline />}
      </form.AppField>
    </Panel>
  );
}
