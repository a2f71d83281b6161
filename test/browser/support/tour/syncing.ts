import { LIMITS } from "@kratje/schemas";
import { aBeer } from "../../../support/wire-samples";
import { ANNA, phoneOf, pickUp } from "./demo-phones";
import type { Guide } from "./guide";

export async function syncing(guide: Guide): Promise<void> {
  const { app, page, backend, t, tap, stop, peek } = guide;
  const phone = await phoneOf(guide, ANNA);
  // Too much for one push, with one that the server won't take.
  const notes = "a".repeat(LIMITS.noteLength);
  const beers = [
    aBeer({ name: "Snake Venom" }),
    ...Array.from({ length: 39 }, () => aBeer({ notes })),
  ];
  await phone.cellar.write((edit) => edit.save("beers", beers));
  await phone.sqlite.query("update beers set abv = 75 where name = 'Snake Venom'", []);

  backend.switches.offline = true;
  await pickUp(guide, phone, "/settings");
  await stop("sync-offline", t("sync.offline"));
  Object.assign(backend.switches, { offline: false, refusal: "server_error" });
  await tap(t("sync.now"));
  await stop("sync-failed", t("sync.failed"));

  let pushes = 0;
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(`${backend.url}/sync`, async (route) => {
    if (++pushes > 1) await released;
    await route.fallback();
  });
  backend.switches.refusal = null;
  await tap(t("sync.now"));
  await stop("sync-progress", page.getByRole("progressbar", { name: t("sync.running") }));
  release();
  await stop("sync-behind", t("sync.behind"));
  await tap(t("sync.rejected", { count: 1 }));
  await peek("rejected-changes", t("errors.invalid_record"));

  await tap(t("account.signOut"));
  await stop("sign-out-behind", t("account.signOutUnpushed", { count: 1 }));
  await tap(t("account.signOut"), t("account.erase"));
  await stop("lose-changes", app.heading(t("signIn.other.loseQuestion", { count: 1 })));
}
