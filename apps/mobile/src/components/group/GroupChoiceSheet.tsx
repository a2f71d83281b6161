import { addGroup, addToGroup } from "@kratje/client/edits/groups";
import type { Group } from "@kratje/schemas";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { useCellar } from "@/contexts/cellar-context";
import { useNotify } from "@/contexts/notice-context";
import { useAttempt } from "@/hooks/use-attempt";
import { useGroups } from "@/hooks/use-collection";
import { useMembership } from "@/hooks/use-membership";
import { ActionButton } from "../ActionButton";
import { FullWidth } from "../FullWidth";
import { Problem } from "../Problem";
import { Row } from "../Row";
import { Sheet } from "../Sheet";
import { GroupNameSheet } from "./GroupNameSheet";

interface Props {
  beerIds: string[];
  memberOf: Group[];
  /** Ends the choosing at the first group. Without it, the user can tick several. */
  onAdded?(): void;
  onClose(): void;
}

export function GroupChoiceSheet({ beerIds, memberOf, onAdded, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const cellar = useCellar();
  const notify = useNotify();
  const groups = useGroups();
  const setMembership = useMembership();
  const { run, failure } = useAttempt();
  const [naming, setNaming] = useState(false);

  function added(name: string): void {
    if (!onAdded) return;
    notify({ text: t("groups.added", { name }) });
    onAdded();
  }

  if (naming) {
    const create = (name: string) =>
      cellar
        .write(async (edit) => addToGroup(edit, await addGroup(edit, name), beerIds))
        .then(() => added(name));
    return <GroupNameSheet title={t("groups.new")} save={create} onClose={onClose} />;
  }
  return (
    <Sheet
      title={t("groups.addTo")}
      onClose={onClose}
      footer={<ActionButton label={t("common.finished")} onPress={onClose} />}
    >
      <FullWidth>
        {groups.data?.map((group) => {
          const checked = memberOf.some(({ id }) => id === group.id);
          return (
            <Row
              key={group.id}
              title={group.name}
              choice={{ role: "checkbox", checked }}
              onPress={() =>
                run(() => setMembership(group.id, beerIds, !checked).then(() => added(group.name)))
              }
            />
          );
        })}
        <Row icon="plus" title={t("groups.new")} onPress={() => setNaming(true)} />
      </FullWidth>
      <Problem>{groups.isError ? t("common.notRead") : failure}</Problem>
    </Sheet>
  );
}
