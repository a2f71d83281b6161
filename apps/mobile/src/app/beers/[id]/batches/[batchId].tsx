import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BatchForm } from "@/components/batch/BatchForm";
import { Found } from "@/components/Found";
import { Missing } from "@/components/Missing";
import { useBeer } from "@/hooks/use-collection";

export default function EditBatchRoute(): ReactNode {
  const { id, batchId } = useLocalSearchParams<{ id: string; batchId: string }>();
  return (
    <Found query={useBeer(id)}>
      {({ beer, batches }) => {
        const batch = batches.find((candidate) => candidate.id === batchId);
        return batch ? <BatchForm beer={beer} batch={batch} /> : <Missing />;
      }}
    </Found>
  );
}
