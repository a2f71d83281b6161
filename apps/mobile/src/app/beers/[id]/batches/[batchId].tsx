import { readBeer } from "@kratje/client/queries/beer";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BatchForm } from "@/components/batch/BatchForm";
import { Found } from "@/components/Found";
import { useCellarQuery } from "@/hooks/use-cellar-query";

export default function EditBatchRoute(): ReactNode {
  const { id, batchId } = useLocalSearchParams<{ id: string; batchId: string }>();
  const query = useCellarQuery(["batch", id, batchId], async (db) => {
    const found = await readBeer(db, id);
    const batch = found?.batches.find((candidate) => candidate.id === batchId);
    return found && batch ? { beer: found.beer, batch } : null;
  });
  return (
    <Found editing query={query}>
      {(found) => <BatchForm {...found} />}
    </Found>
  );
}
