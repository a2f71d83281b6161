import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "./ActionButton";
import { Signpost } from "./Signpost";
import { Waiting } from "./Waiting";

/** Stands in for what a query on the device has not brought yet. */
export function Unread({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (!query.isError) return <Waiting />;
  return (
    <Signpost
      alarming
      icon="database-alert-outline"
      title={t("common.notRead")}
      text={t("startup.wontOpenAdvice")}
    >
      <ActionButton label={t("common.retry")} onPress={() => void query.refetch()} />
    </Signpost>
  );
}
