import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { BeerSearch } from "@/hooks/use-beer-search";
import { Signpost } from "../Signpost";
import { Waiting } from "../Waiting";

export function NoMatches({
  search,
  children,
}: PropsWithChildren<{ search: BeerSearch }>): ReactNode {
  const { t } = useTranslation();
  if (!search.complete) return <Waiting />;
  return (
    <Signpost
      icon="magnify"
      title={t("lists.noMatches")}
      text={t(search.query ? "lists.noMatchesAdvice" : "lists.empty")}
    >
      {children}
    </Signpost>
  );
}
