import { getTrade } from "@kratje/client/api/trade-calls";
import { accept, offer } from "@kratje/client/trades/trading";
import type { ListedBeer } from "@kratje/rules/listing";
import type { TFunction } from "i18next";
import { stockBeer } from "../../support/cellar-samples";
import { newAddress } from "../../support/quick-sign-in";
import type { RealBackend } from "../../support/real-backend";
import { TestDevice } from "../../support/test-device";
import type { Collector } from "./collector";
import type { FakeCamera } from "./fake-camera";

export interface Tour {
  app: Collector;
  backend: RealBackend;
  camera: FakeCamera;
  t: TFunction;
  open(path: string): Promise<void>;
  stop(name: string): Promise<void>;
}

async function sharingStops({ app, t, open, stop }: Tour): Promise<void> {
  await open("/groups");
  await stop("groups");
  await app.button(/\d/).first().tap();
  await stop("group");
  await app.tap(t("groups.addBeers"));
  await stop("members");
  await app.tap(
    t("common.finished"),
    t("sharing.share"),
    t("sharing.invite.make"),
    t("sharing.link.make"),
  );
  await app.toggle(t("sharing.amounts")).tap();
  await stop("share");
  const code = await app.text(/^\w{4}-\w{4}$/).innerText();

  await open("/join");
  await app.fill({ [t("sharing.invite.title")]: code });
  await stop("join");
  await app.tap(t("scan.lookUp"));
  await stop("joined");
}

async function tradeStops({ app, backend, t, open, stop }: Tour, beer: ListedBeer): Promise<void> {
  const friend = await TestDevice.signedIn(backend, newAddress());
  const { batchId } = await stockBeer(
    friend.cellar,
    { name: "Pannepot", brewery: "De Struise", abv: 10 },
    { year: 2020 },
  );
  const picks = [{ batch_id: batchId, quantity: 2 }];

  await open("/trade");
  await stop("trade");
  await app.row(t("trade.offer")).tap();
  await app.search(beer.name);
  await app.row(beer.name).first().tap();
  await app.tap(t("trade.give", { count: 1 }));
  await stop("offer");
  await app.tap(t("trade.showCode"));
  const code = await app.text(/^\w{4}-\w{4}-\w{4}$/).innerText();
  await stop("trade-code");
  await accept(friend, await friend.account.session().call(getTrade(code)), picks);
  await app.button(t("trade.confirm")).waitFor();
  await stop("trade-accepted");
  await app.tap(t("trade.confirm"));
  await stop("trade-done");

  await open(`/trades/${(await offer(friend, picks)).code}`);
  await stop("trade-review");
  await app.tap(t("trade.reject"));
  await stop("trade-cancelled");
}

export async function accountStops(tour: Tour, beer: ListedBeer, email: string): Promise<void> {
  const { app, backend, t, open, stop } = tour;
  await open("/profile");
  await app.tap(t("signIn.signUp"));
  await stop("sign-in");
  await app.fill({ [t("signIn.email")]: email });
  await app.tap(t("signIn.sendCode"));
  await app.field(t("signIn.code")).waitFor();
  await stop("code");
  await app.fill({ [t("signIn.code")]: backend.codeFor(email) });
  await app.toggle(t("profile.optIn")).tap();
  await app.fill({ [t("profile.displayName")]: `Anna ${email.slice(0, 4)}` });
  await app.tap(t("common.save"));
  await stop("profile");

  await sharingStops(tour);
  await tradeStops(tour, beer);

  await open("/settings");
  await stop("settings");
  await app.tap(t("account.delete"));
  await stop("delete-account");
  await app.page.context().setOffline(true);
  await app.tap(t("common.back"), t("account.delete"));
  await stop("offline");
}
