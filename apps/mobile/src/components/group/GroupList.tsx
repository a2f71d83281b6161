import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useGroups } from "@/hooks/use-collection";
import { ActionButton } from "../ActionButton";
import { LinkRow } from "../LinkRow";
import { RowList } from "../RowList";
import { Signpost } from "../Signpost";
import { Unread } from "../Unread";

export function GroupList({ onCreate }: { onCreate(): void }): ReactNode {
  const { t } = useTranslation();
  const groups = useGroups();
  if (!groups.isSuccess) return <Unread query={groups} />;

  return (
    <RowList
      rows={groups.data}
      renderRow={(group) => (
        <LinkRow
          href={`/groups/${group.id}`}
          icon="folder-outline"
          title={group.name}
          details={[t("common.beers", { count: group.beers })]}
        />
      )}
      empty={
        <Signpost
          icon="folder-multiple-outline"
          title={t("groups.none")}
          text={t("groups.noneAdvice")}
        >
          <ActionButton icon="plus" label={t("groups.createFirst")} onPress={onCreate} />
        </Signpost>
      }
    />
  );
}
