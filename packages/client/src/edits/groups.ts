import { UNSHARED } from "@kratje/rules/merge";
import type { Group } from "@kratje/schemas";
import type { Edit } from "../cellar/edit";
import { anyOf } from "../database/bulk";
import { readOrRefuse } from "../queries/records";
import type { Undo } from "./undo";

async function reviseGroup(edit: Edit, id: string, changes: Partial<Group>): Promise<void> {
  await edit.revise("groups", [await readOrRefuse(edit.db, "groups", id)], changes);
}

export async function addGroup(edit: Edit, name: string): Promise<string> {
  const group: Group = {
    id: edit.newId(),
    name,
    ...UNSHARED,
    updated_at: edit.stamp(),
    deleted: false,
  };
  await edit.save("groups", [group]);
  return group.id;
}

export function renameGroup(edit: Edit, id: string, name: string): Promise<void> {
  return reviseGroup(edit, id, { name });
}

export async function deleteGroup(edit: Edit, id: string): Promise<Undo> {
  await reviseGroup(edit, id, { deleted: true });
  return (later) => reviseGroup(later, id, { deleted: false });
}

const readMembers = (edit: Edit, groupId: string, beerIds: readonly string[]) =>
  edit.db
    .selectFrom("group_members")
    .selectAll()
    .where("group_id", "=", groupId)
    .where("beer_id", "in", anyOf(beerIds))
    .execute();

export async function addToGroup(
  edit: Edit,
  groupId: string,
  beerIds: readonly string[],
): Promise<void> {
  const former = await readMembers(edit, groupId, beerIds);
  await edit.revise("group_members", former, { deleted: false });

  const known = new Set(former.map((member) => member.beer_id));
  const newcomers = beerIds
    .filter((beerId) => !known.has(beerId))
    .map((beer_id) => ({ group_id: groupId, beer_id, updated_at: edit.stamp(), deleted: false }));
  await edit.save("group_members", newcomers);
}

export async function removeFromGroup(
  edit: Edit,
  groupId: string,
  beerIds: readonly string[],
): Promise<Undo> {
  await edit.revise("group_members", await readMembers(edit, groupId, beerIds), { deleted: true });
  return (later) => addToGroup(later, groupId, beerIds);
}
