import { Refusal } from "@kratje/schemas";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "./ActionButton";
import { Signpost } from "./Signpost";
import { Waiting } from "./Waiting";

/** Stands in for what the server has not answered yet. */
export function Unanswered({
  query: { error, isFetching, refetch },
}: {
  query: UseQueryResult;
}): ReactNode {
  const { t } = useTranslation();
  if (!error) return <Waiting />;

  const refused = error instanceof Refusal && error.code !== "unreachable";
  return (
    <Signpost
      icon="cloud-off-outline"
      title={t("sync.offline")}
      text={refused ? t(`errors.${error.code}`) : t("sync.offlineAdvice")}
    >
      <ActionButton label={t("common.retry")} busy={isFetching} onPress={() => void refetch()} />
    </Signpost>
  );
}
