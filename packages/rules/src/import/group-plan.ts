import type { Collection } from "@kratje/schemas";
import { groupBy } from "../arrays";
import { foldText } from "../text";
import { isLive } from "../visibility";
import type { DraftBeer, DraftGroup } from "./drafts";

export interface PlannedGroup {
  name: string;
  /** Null for a group that is new. */
  heldId: string | null;
  /** Its new members: the id of a beer that is held, or the draft of a new one. */
  members: (string | DraftBeer)[];
}

interface HeldBeers {
  heldIds: ReadonlyMap<DraftBeer, string>;
  /** The identity of each beer that shows, by its id. */
  identities: ReadonlyMap<string, string>;
}

/** The groups that are new or gain a member. */
export function planGroups(
  drafts: readonly DraftGroup[],
  collection: Collection,
  { heldIds, identities }: HeldBeers,
): PlannedGroup[] {
  const groups = collection.groups.filter(isLive);
  const byId = groupBy(groups, (group) => group.id);
  const byName = groupBy(groups, (group) => foldText(group.name));
  const membersOf = groupBy(collection.group_members.filter(isLive), (member) => member.group_id);

  return drafts.flatMap(({ name, formerId = "", members }) => {
    const same = byId.get(formerId) ?? byName.get(foldText(name)) ?? [];
    const present = new Set(
      same
        .flatMap(({ id }) => membersOf.get(id) ?? [])
        .map(({ beer_id }) => identities.get(beer_id)),
    );
    const newcomers = [...new Set([...members].map((beer) => heldIds.get(beer) ?? beer))].filter(
      (member) => typeof member !== "string" || !present.has(identities.get(member)),
    );
    const heldId = same[0]?.id ?? null;
    return heldId && newcomers.length === 0 ? [] : { name, heldId, members: newcomers };
  });
}
