import { Refusal } from "@kratje/schemas";
import type { Queries } from "../store/store";
import type { User } from "../store/users.store";

/** Makes the caller's writes take turns, and refuses them if the account has just been deleted. */
export async function lockUser({ users }: Queries, userId: string): Promise<User> {
  const user = await users.lock(userId);
  if (!user) throw new Refusal("signed_out");
  return user;
}
