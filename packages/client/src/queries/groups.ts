import { compareNames } from "@kratje/rules/text";
import type { Group } from "@kratje/schemas";
import { readRows } from "../database/bulk";
import type { DeviceDatabase } from "../database/tables";

export type CountedGroup = Group & { beers: number };

export interface GroupInFull {
  group: Group;
  beerIds: string[];
}

const liveGroups = (db: DeviceDatabase) =>
  db.selectFrom("groups").selectAll("groups").where("groups.deleted", "=", false);

/** A deleted beer keeps its memberships, so that it is back in its groups after Undo. */
const shownMembers = (db: DeviceDatabase) =>
  db
    .selectFrom("group_members")
    .innerJoin("listings", "listings.id", "beer_id")
    .where("deleted", "=", false);

export async function readGroups(db: DeviceDatabase): Promise<CountedGroup[]> {
  const sizes = await shownMembers(db)
    .select(({ fn }) => ["group_id", fn.countAll<number>().as("beers")])
    .groupBy("group_id")
    .execute();
  const sizeOf = new Map(sizes.map((size) => [size.group_id, size.beers]));
  const groups = await liveGroups(db).execute();
  return groups.sort(compareNames).map((group) => ({ ...group, beers: sizeOf.get(group.id) ?? 0 }));
}

export async function readGroup(db: DeviceDatabase, id: string): Promise<GroupInFull | null> {
  const group = await liveGroups(db).where("id", "=", id).executeTakeFirst();
  if (!group) return null;
  const members = await readRows(
    db,
    ["beer_id"],
    shownMembers(db).select("beer_id").where("group_id", "=", id),
  );
  return { group, beerIds: members.map((member) => member.beer_id) };
}

export async function readGroupsOf(db: DeviceDatabase, beerId: string): Promise<Group[]> {
  const groups = await liveGroups(db)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("group_members")
          .select("beer_id")
          .whereRef("group_id", "=", "groups.id")
          .where("beer_id", "=", beerId)
          .where("group_members.deleted", "=", false),
      ),
    )
    .execute();
  return groups.sort(compareNames);
}
