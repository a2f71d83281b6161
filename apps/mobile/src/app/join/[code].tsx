import { readShareCode } from "@kratje/rules/share-codes";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { InviteesOnly } from "@/components/sharing/InviteesOnly";
import { SharedGroupPage } from "@/components/sharing/SharedGroupPage";

export default function InviteRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return (
    <InviteesOnly>
      <SharedGroupPage kind="invite" groupKey={readShareCode("invite", code) ?? code} />
    </InviteesOnly>
  );
}
