import { BLANK_PROFILE, rankScores, WALL_SIZE } from "@kratje/rules/caps";
import { type Profile, type ProfileChange, Refusal, type Wall } from "@kratje/schemas";
import type { Services } from "../services";
import type { Queries } from "../store/store";
import { awardCaps } from "./caps.controller";
import { lockUser } from "./lock-user";

/** Awards the caller's own Caps first, so that what they see never waits for the job. */
function withCapsAwarded<T>(
  { store, clock }: Services,
  userId: string,
  work: (transaction: Queries) => Promise<T>,
): Promise<T> {
  return store.transaction(async (queries) => {
    await lockUser(queries, userId);
    await awardCaps(queries, userId, clock.now());
    return work(queries);
  });
}

async function profileOf({ profiles, contributions }: Queries, userId: string): Promise<Profile> {
  const stored = (await profiles.find(userId)) ?? BLANK_PROFILE;
  return { ...stored, pending: await contributions.countPending(userId) };
}

export function readProfile(services: Services, userId: string): Promise<Profile> {
  return withCapsAwarded(services, userId, (queries) => profileOf(queries, userId));
}

export function changeProfile(
  services: Services,
  userId: string,
  change: ProfileChange,
): Promise<Profile> {
  return withCapsAwarded(services, userId, async (queries) => {
    const profile = await profileOf(queries, userId);
    const { display_name = profile.display_name } = change;
    const choices = { display_name, on_wall: change.on_wall ?? profile.on_wall };
    if (!(await queries.profiles.put(userId, choices))) throw new Refusal("name_taken");
    return { ...profile, ...choices };
  });
}

export function readWall(services: Services, userId: string): Promise<Wall> {
  return withCapsAwarded(services, userId, async ({ profiles }) => ({
    entries: rankScores(await profiles.best(WALL_SIZE)),
  }));
}
