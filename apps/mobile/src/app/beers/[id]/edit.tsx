import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { EditBeerForm } from "@/components/beer/EditBeerForm";
import { Found } from "@/components/Found";
import { useBeer } from "@/hooks/use-collection";

export default function EditBeerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Found editing query={useBeer(id)}>
      {({ beer }) => <EditBeerForm beer={beer} />}
    </Found>
  );
}
