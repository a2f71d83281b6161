import { readShareCode } from "@kratje/rules/share-codes";
import { byListAndName, sharedBeer } from "@kratje/rules/shared-view";
import { isLive } from "@kratje/rules/visibility";
import {
  type Group,
  LIMITS,
  Refusal,
  type ShareChange,
  type SharedBeer,
  type SharedView,
  type Sharing,
} from "@kratje/schemas";
import { newShareCode, newSlug, SLUG } from "../secrets";
import type { Services } from "../services";
import type { ShareField } from "../store/records.store";
import type { Queries } from "../store/store";
import { type Caller, judgeGuess, type Visitor } from "./guesses";
import { holdingsOf } from "./holdings";
import { lockUser } from "./lock-user";

/** Eight symbols are few enough for two groups to draw the same ones some day. */
async function unusedInviteCode(queries: Queries): Promise<string> {
  const code = newShareCode("invite");
  return (await queries.records.findShared("invite_code", code)) ? unusedInviteCode(queries) : code;
}

export function shareGroup(
  { store }: Services,
  userId: string,
  groupId: string,
  { invite, link, show_amounts }: ShareChange,
): Promise<Sharing> {
  return store.transaction(async (queries) => {
    await lockUser(queries, userId);
    const group = (await queries.records.find(userId, "groups", [groupId])).get(groupId);
    if (!group || group.deleted) throw new Refusal("not_found");

    const sharing: Sharing = {
      invite_code: invite === false ? null : group.invite_code,
      public_slug: link === false ? null : group.public_slug,
      show_amounts: show_amounts ?? group.show_amounts,
    };
    if (invite) sharing.invite_code ??= await unusedInviteCode(queries);
    if (link) sharing.public_slug ??= newSlug();

    // The stamp stays, so that a rename queued on a device still wins when it arrives.
    const record = { ...group, ...sharing };
    await queries.records.put(userId, [{ table: "groups", key: groupId, record }]);
    return sharing;
  });
}

async function beersIn(queries: Queries, ownerId: string, group: Group): Promise<SharedBeer[]> {
  const beers: SharedBeer[] = [];
  let bytes = 0;
  await queries.holdings.scanMembers(ownerId, group.id, async (members) => {
    const beerIds = members.filter(isLive).map(({ beer_id }) => beer_id);
    for await (const holding of holdingsOf(queries, ownerId, beerIds)) {
      const beer = sharedBeer(holding, group.show_amounts);
      bytes += Buffer.byteLength(JSON.stringify(beer));
      if (bytes > LIMITS.sharedViewBytes) throw new Refusal("group_too_large");
      beers.push(beer);
    }
  });
  return beers;
}

async function readView(queries: Queries, field: ShareField, key: string): Promise<SharedView> {
  // Looked up again, because it may have been revoked while the viewer waited for a turn.
  const shared = await queries.records.findShared(field, key);
  if (!shared) throw new Refusal("not_found");
  const { ownerId, group } = shared;
  return { name: group.name, beers: byListAndName(await beersIn(queries, ownerId, group)) };
}

async function viewShared(
  services: Services,
  visitor: Visitor,
  field: ShareField,
  key: string,
): Promise<SharedView> {
  const { store, inTurn } = services;
  const found = key ? await store.records.findShared(field, key) : undefined;
  const { ownerId } = await judgeGuess(services, visitor, found);
  // Not the owner's own turn, or a popular link would hold up their sync.
  return inTurn(`viewers of ${ownerId}`, () =>
    store.snapshot((queries) => readView(queries, field, key)),
  );
}

export function viewByInvite(
  services: Services,
  caller: Caller,
  code: string,
): Promise<SharedView> {
  return viewShared(services, caller, "invite_code", readShareCode("invite", code) ?? "");
}

export function viewByLink(services: Services, network: string, slug: string): Promise<SharedView> {
  return viewShared(services, { network }, "public_slug", SLUG.test(slug) ? slug : "");
}
