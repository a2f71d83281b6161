import type { Logger } from "./services";

// A backup can't know who left after it was made, so that is noted outside the database.

const MESSAGE = "account deleted";
// In the message itself, so that it is found however a log service wraps or escapes the line.
const DELETION = new RegExp(`(?<=${MESSAGE} )[\\da-f]{8}(?:-[\\da-f]{4}){3}-[\\da-f]{12}`, "g");

/** The id is random, and leads nowhere once the last backup that holds it is gone. */
export function logDeletion(logger: Logger, userId: string): void {
  logger.warn({}, `${MESSAGE} ${userId}`);
}

export async function deletionsIn(logLines: AsyncIterable<string>): Promise<string[]> {
  const userIds: string[] = [];
  for await (const line of logLines) userIds.push(...(line.match(DELETION) ?? []));
  return userIds;
}
