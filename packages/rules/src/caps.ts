import type { Profile, Wall } from "@kratje/schemas";
import { DAY_MS } from "./durations";

export const CAP_AFTER_MS = 30 * DAY_MS;
export const WALL_SIZE = 100;

export interface Contribution {
  id: string;
  catalogId: string;
  /** Null once the account is deleted. */
  userId: string | null;
  /** The version that it began with. Its author's own later edits belong to it too. */
  version: number;
  kind: "add" | "fix";
  status: "pending" | "cap" | "superseded";
  createdAt: number;
}

export type StoredProfile = Omit<Profile, "pending">;

export const BLANK_PROFILE: StoredProfile = { display_name: null, on_wall: false, caps: 0 };

export type Score = Omit<Wall["entries"][number], "rank">;

/** Takes scores from high to low. Ties share a rank, and the next rank counts them all: 1, 1, 3. */
export function rankScores(scores: readonly Score[]): Wall["entries"] {
  let rank = 0;
  return scores.map((score, index) => {
    if (score.caps !== scores[index - 1]?.caps) rank = index + 1;
    return { rank, ...score };
  });
}

/** Equal for names that differ only in letter case. Going both ways also joins ß with SS. */
export function displayNameKey(name: string): string {
  return name.toLowerCase().toUpperCase();
}
