import { Refusal } from "@kratje/schemas";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "./ActionButton";
import { Signpost } from "./Signpost";
import { Waiting } from "./Waiting";

/** A query forgets its error while it tries again, and the screen shouldn't flicker with it. */
export function hasFailed(query: UseQueryResult): boolean {
  return !query.isSuccess && query.errorUpdateCount > 0;
}

/** Stands in for what the server has not answered yet. */
export function Unanswered({ queries }: { queries: UseQueryResult[] }): ReactNode {
  const { t } = useTranslation();
  const failed = queries.filter(hasFailed);
  if (!failed[0]) return <Waiting />;

  const { error, isFetching } = failed[0];
  const refused = error instanceof Refusal && error.code !== "unreachable";
  return (
    <Signpost
      icon="cloud-off-outline"
      title={t("sync.offline")}
      text={refused ? t(`errors.${error.code}`) : t("sync.offlineAdvice")}
    >
      <ActionButton
        label={t("common.retry")}
        busy={isFetching}
        onPress={() => failed.forEach((query) => void query.refetch())}
      />
    </Signpost>
  );
}
