import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Found } from "@/components/Found";
import { MemberPicker } from "@/components/group/MemberPicker";
import { useGroup } from "@/hooks/use-collection";

export default function GroupBeersRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Found query={useGroup(id)}>{(found) => <MemberPicker {...found} />}</Found>;
}
