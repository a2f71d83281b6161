import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { BeerSearch } from "@/hooks/use-beer-search";
import { Signpost } from "../Signpost";
import { Waiting } from "../Waiting";

interface Props extends PropsWithChildren {
  search: BeerSearch;
  /** Shown when there are no beers even with nothing typed. */
  unsearched?: ReactNode;
}

export function NoMatches({ search, unsearched, children }: Props): ReactNode {
  const { t } = useTranslation();
  if (!search.complete) return <Waiting />;
  if (!search.query) return unsearched;
  return (
    <Signpost icon="magnify" title={t("lists.noMatches")} text={t("lists.noMatchesAdvice")}>
      {children}
    </Signpost>
  );
}
