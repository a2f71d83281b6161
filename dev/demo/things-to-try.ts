import { pull } from "@kratje/backend/controllers/sync.controller";
import type { Services } from "@kratje/backend/services";
import { spellShareCode } from "@kratje/rules/share-codes";
import type { Group } from "@kratje/schemas";
import { DEMO_ACCOUNTS, type DemoAccount } from "./people";

const HEADING_WIDTH = 13;

async function groupsOf(services: Services, { email }: DemoAccount): Promise<Group[]> {
  const userId = await services.store.users.idOf(email);
  return (userId && (await pull(services, userId)).changes.groups) || [];
}

/** For the terminal. The codes are read back, since they may have been revoked or made anew. */
export async function thingsToTry(services: Services): Promise<string> {
  const collectors = DEMO_ACCOUNTS.filter(({ plans }) => plans.length > 0);
  const groups = (await Promise.all(collectors.map((each) => groupsOf(services, each)))).flat();
  const products = DEMO_ACCOUNTS.flatMap(({ contributions }) => contributions.slice(0, 1));
  const sections: Record<string, (string | null)[]> = {
    "Demo logins": [collectors.map(({ email }) => email).join(", ")],
    Barcodes: products.map(({ barcode, name }) => `${barcode}  ${name}`),
    "Invite code": groups.map(({ invite_code }) => invite_code && spellShareCode(invite_code)),
    "Public link": groups.map(({ public_slug: slug }) => slug && `${services.publicUrl}/g/${slug}`),
  };
  return Object.entries(sections)
    .flatMap(([heading, lines]) =>
      lines
        .filter(Boolean)
        .map((line, index) => (index ? "" : heading).padEnd(HEADING_WIDTH) + line),
    )
    .join("\n");
}
