import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { BeerPage } from "@/components/beer/BeerPage";
import { Found } from "@/components/Found";
import { useBeer } from "@/hooks/use-collection";

export default function BeerRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Found query={useBeer(id)}>{(found) => <BeerPage {...found} />}</Found>;
}
