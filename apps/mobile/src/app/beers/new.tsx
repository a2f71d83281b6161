import { lookUpBarcode } from "@kratje/client/queries/barcode";
import { LISTS } from "@kratje/schemas";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NewBeerForm } from "@/components/beer/NewBeerForm";
import { Found } from "@/components/Found";
import { useCellarQuery } from "@/hooks/use-cellar-query";

export default function NewBeerRoute(): ReactNode {
  const params = useLocalSearchParams<{ barcode?: string; list?: string; name?: string }>();
  const { barcode = "", name } = params;
  const list = LISTS.find((known) => known === params.list);
  const matches = useCellarQuery(["barcode", barcode], (db) => lookUpBarcode(db, barcode));

  return (
    <Found query={matches}>
      {({ cached, own }) => (
        <NewBeerForm prefill={{ name, ...(cached ?? own[0]), barcode, list, notes: null }} />
      )}
    </Found>
  );
}
