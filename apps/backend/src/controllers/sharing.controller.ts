import { inChunks } from "@kratje/rules/arrays";
import { readShareCode } from "@kratje/rules/share-codes";
import { byListAndName, sharedBeer } from "@kratje/rules/shared-view";
import {
  type Group,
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

/** Keeps the notes and ledgers of a large group from being in memory all at once. */
const BEERS_PER_READ = 500;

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
  const members = await queries.records.childrenOf(ownerId, "group_members", [group.id]);
  const beerIds = members.filter(({ deleted }) => !deleted).map(({ beer_id }) => beer_id);
  const beers: SharedBeer[] = [];
  for (const chunk of inChunks(beerIds, BEERS_PER_READ)) {
    const holdings = await holdingsOf(queries, ownerId, chunk);
    beers.push(...holdings.map((holding) => sharedBeer(holding, group.show_amounts)));
  }
  return beers;
}

async function viewShared(
  services: Services,
  visitor: Visitor,
  field: ShareField,
  key: string | null,
): Promise<SharedView> {
  const { store } = services;
  const found = key ? await store.records.findShared(field, key) : undefined;
  const { ownerId, group } = await judgeGuess(services, visitor, found);
  const beers = await store.snapshot((queries) => beersIn(queries, ownerId, group));
  return { name: group.name, beers: byListAndName(beers) };
}

export function viewByInvite(
  services: Services,
  caller: Caller,
  code: string,
): Promise<SharedView> {
  return viewShared(services, caller, "invite_code", readShareCode("invite", code));
}

export function viewByLink(services: Services, network: string, slug: string): Promise<SharedView> {
  return viewShared(services, { network }, "public_slug", SLUG.test(slug) ? slug : null);
}
