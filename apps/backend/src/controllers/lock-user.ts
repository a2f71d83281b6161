import { Refusal } from "@kratje/schemas";
import type { Queries } from "../store/store";

/** Makes the caller's writes take turns, and refuses them if the account has just been deleted. */
export async function lockUser({ users }: Queries, userId: string): Promise<void> {
  if (!(await users.lock(userId))) throw new Refusal("signed_out");
}
