import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BatchForm } from "@/components/batch/BatchForm";
import { Found } from "@/components/Found";
import { useBeer } from "@/hooks/use-collection";

export default function NewBatchRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Found editing query={useBeer(id)}>
      {({ beer }) => <BatchForm beer={beer} />}
    </Found>
  );
}
