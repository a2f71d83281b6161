import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Found } from "@/components/Found";
import { GroupPage } from "@/components/group/GroupPage";
import { useGroup } from "@/hooks/use-collection";

export default function GroupRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Found query={useGroup(id)}>{(found) => <GroupPage {...found} />}</Found>;
}
