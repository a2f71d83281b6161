import type { Records, TableName } from "@kratje/schemas";

/** A description's last change, or the moment of a ledger entry. */
export function stampOf(record: Records[TableName]): string {
  return "updated_at" in record ? record.updated_at : record.at;
}

/**
 * Whether a device's copy of a record changes the server's. A description must be strictly later.
 * A ledger entry never changes, except that it can be struck out.
 */
export function deviceWins<T extends Records[TableName]>(device: T, server: T): boolean {
  return "updated_at" in device
    ? stampOf(device) > stampOf(server)
    : device.deleted && !server.deleted;
}

/** What both sides hold once they have seen each other's copy. */
export function mergeRecord<T extends Records[TableName]>(device: T, server: T): T {
  if (!deviceWins(device, server)) return server;
  if (!("updated_at" in device)) return { ...server, deleted: true };
  if (!("invite_code" in server)) return device;

  // Only the share call changes these, so that a stale device can't undo a revocation.
  const { invite_code, public_slug, show_amounts } = device.deleted ? UNSHARED : server;
  return { ...device, invite_code, public_slug, show_amounts };
}

export const UNSHARED = { invite_code: null, public_slug: null, show_amounts: false };
