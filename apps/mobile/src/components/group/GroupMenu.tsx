import { deleteGroup, renameGroup } from "@kratje/client/edits/groups";
import { isShared } from "@kratje/rules/share-codes";
import type { Group } from "@kratje/schemas";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useUndoable } from "@/hooks/use-undoable";
import { goBack } from "@/lib/go-back";
import { IconAction } from "../IconAction";
import { MenuButton } from "../MenuButton";
import { GroupNameSheet } from "./GroupNameSheet";
import { SharedDeletion } from "./SharedDeletion";

export function GroupMenu({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const undoably = useUndoable();
  const [deleting, setDeleting] = useState(false);
  const [renaming, setRenaming] = useState(false);

  function remove(): void {
    goBack();
    undoably(t("common.deleted", { name: group.name }), (edit) => deleteGroup(edit, group.id));
  }

  return (
    <>
      <IconAction
        icon="share-variant-outline"
        label={t("sharing.share")}
        onPress={() => router.navigate(`/groups/${group.id}/share`)}
      />
      <MenuButton
        label={t("common.moreActions")}
        title={group.name}
        items={[
          { icon: "pencil-outline", title: t("groups.rename"), onPress: () => setRenaming(true) },
          {
            icon: "delete-outline",
            title: t("groups.delete"),
            details: [t("groups.beersStay")],
            tone: "danger",
            onPress: isShared(group) ? () => setDeleting(true) : remove,
          },
        ]}
      />
      {deleting && (
        <SharedDeletion groupId={group.id} onDelete={remove} onClose={() => setDeleting(false)} />
      )}
      {renaming && (
        <GroupNameSheet
          title={t("groups.rename")}
          name={group.name}
          save={(name) => cellar.write((edit) => renameGroup(edit, group.id, name))}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
