import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SharedGroupPage } from "@/components/sharing/SharedGroupPage";

export default function PublicLinkRoute(): ReactNode {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return <SharedGroupPage kind="link" groupKey={slug} />;
}
