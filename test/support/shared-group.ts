import { inChunks } from "@kratje/rules/arrays";
import {
  type Beer,
  type Group,
  type GroupMember,
  LIMITS,
  type ShareChange,
  type Sharing,
} from "@kratje/schemas";
import type { User } from "./user";
import { aGroup, stamp } from "./wire-samples";

export interface SharedGroup extends Sharing {
  group: Group;
  members: GroupMember[];
  /** The routes that change the sharing and show the public page. */
  share: string;
  page: string;
}

/** A group of beers that the owner has pushed already, with an invite code and a public link. */
export async function shareBeers(
  owner: User,
  beers: readonly Pick<Beer, "id">[],
  change: ShareChange = {},
  group: Group = aGroup(),
): Promise<SharedGroup> {
  const membership = { group_id: group.id, updated_at: stamp(), deleted: false };
  const members = beers.map(({ id }) => ({ ...membership, beer_id: id }));
  await owner.push({ groups: [group] });
  for (const group_members of inChunks(members, LIMITS.pushRecords)) {
    await owner.push({ group_members });
  }
  const share = `POST /groups/${group.id}/share`;
  const sharing: Sharing = await owner.succeed(share, { invite: true, link: true, ...change });
  return { ...sharing, group, members, share, page: `GET /g/${sharing.public_slug}` };
}
