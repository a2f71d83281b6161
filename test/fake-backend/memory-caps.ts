import type { ContributionStore } from "@kratje/backend/store/contributions.store";
import type { ProfileStore } from "@kratje/backend/store/profiles.store";
import { compareText } from "@kratje/rules/arrays";
import { BLANK_PROFILE, type Contribution, displayNameKey } from "@kratje/rules/caps";
import { changeWhere, type MemoryTables } from "./memory-tables";

const isPending = ({ status }: Contribution): boolean => status === "pending";
const isDue = (row: Contribution, madeBy: number): boolean =>
  isPending(row) && row.createdAt <= madeBy;

export function memoryContributions({ contributions }: MemoryTables): ContributionStore {
  const where = (matches: (row: Contribution) => boolean) =>
    [...contributions.values()].filter(matches);
  const turnTo = (status: Contribution["status"], matches: (row: Contribution) => boolean) =>
    changeWhere(contributions, matches, { status });

  return {
    add: async (contribution) => void contributions.set(contribution.id, contribution),
    lockAllOf: async (catalogId) => where((row) => row.catalogId === catalogId).reverse(),
    setStatus: async (id, status) => void turnTo(status, (row) => row.id === id),
    async supersede(catalogId, madeAfter) {
      turnTo(
        "superseded",
        (row) => row.catalogId === catalogId && isPending(row) && row.createdAt > madeAfter,
      );
    },
    promote: async (userId, madeBy) =>
      turnTo("cap", (row) => row.userId === userId && isDue(row, madeBy)),
    usersToPromote: async (madeBy) => [
      ...new Set(where((row) => isDue(row, madeBy)).flatMap(({ userId }) => userId ?? [])),
    ],
    countPending: async (userId) => where((row) => row.userId === userId && isPending(row)).length,
  };
}

export function memoryProfiles({ profiles }: MemoryTables): ProfileStore {
  const held = (userId: string) => profiles.get(userId) ?? BLANK_PROFILE;
  const keyOf = (named: { display_name: string | null }) =>
    displayNameKey(named.display_name ?? "");

  return {
    find: async (userId) => profiles.get(userId),
    async put(userId, choices) {
      const key = keyOf(choices);
      if (key && [...profiles].some(([id, other]) => id !== userId && keyOf(other) === key)) {
        return false;
      }
      profiles.set(userId, { ...held(userId), ...choices });
      return true;
    },
    async addCaps(userId, caps) {
      profiles.set(userId, { ...held(userId), caps: held(userId).caps + caps });
    },
    async optAllOut() {
      for (const [userId, profile] of profiles)
        profiles.set(userId, { ...profile, on_wall: false });
    },
    best: async (limit) =>
      [...profiles.values()]
        .flatMap(({ on_wall, display_name, caps }) =>
          on_wall && display_name ? { display_name, caps } : [],
        )
        .sort((a, b) => b.caps - a.caps || compareText(keyOf(a), keyOf(b)))
        .slice(0, limit),
  };
}
