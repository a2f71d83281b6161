import { dotted } from "@kratje/rules/display/dotted";
import { isShared } from "@kratje/rules/share-codes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useGroups } from "@/hooks/use-collection";
import { useKratjeSelector } from "@/store";
import { ActionButton } from "../ActionButton";
import { LinkRow } from "../LinkRow";
import { RowList } from "../RowList";
import { Signpost } from "../Signpost";
import { Unread } from "../Unread";

/** The user's own groups, then those that others share with them. */
export function GroupList({ onCreate }: { onCreate(): void }): ReactNode {
  const { t } = useTranslation();
  const groups = useGroups();
  const joinedGroups = useKratjeSelector((state) => state.device.joinedGroups);
  if (!groups.isSuccess) return <Unread query={groups} />;

  const own = groups.data.map(({ id, name, beers, ...sharing }) => ({
    id: `/groups/${id}`,
    icon: "folder-outline",
    title: name,
    details: [
      dotted(t("common.beers", { count: beers }), isShared(sharing) && t("sharing.shared")),
    ],
  }));
  const joined = joinedGroups.map(({ kind, key, name }) => ({
    id: `${kind === "invite" ? "/join" : "/g"}/${key}`,
    icon: "account-group-outline",
    title: name,
    details: [t("joining.sharedWithYou")],
  }));

  return (
    <RowList
      rows={[...own, ...joined]}
      renderRow={({ id, ...row }) => <LinkRow href={id} {...row} />}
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
