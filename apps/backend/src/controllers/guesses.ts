import { Refusal } from "@kratje/schemas";
import type { Services } from "../services";
import { allowance } from "./allowance";

export interface Visitor {
  network: string;
  userId?: string;
}

export type Caller = Required<Visitor>;

/**
 * Hands over what a code or slug led to. Only a miss is counted, but past the limit a hit is
 * refused as well, or a guesser could carry on.
 */
export async function judgeGuess<T>(
  services: Services,
  { userId, network }: Visitor,
  found: T | undefined,
): Promise<T> {
  const step = found === undefined ? "spend" : "check";
  // The user's own limit comes first, so that one account can't use up a whole network's.
  if (userId) await allowance(services, "wrongGuessesPerUser", userId)[step]();
  await allowance(services, "wrongGuessesPerNetwork", network)[step]();
  if (found === undefined) throw new Refusal("not_found");
  return found;
}
