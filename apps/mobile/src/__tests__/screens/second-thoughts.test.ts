import { viewGroup } from "@kratje/client/api/sharing-calls";
import { addBatch } from "@kratje/client/edits/batches";
import { deleteBeers } from "@kratje/client/edits/beers";
import { takeOut } from "@kratje/client/edits/bottles";
import { addGroup } from "@kratje/client/edits/groups";
import { batchDetails } from "@kratje/test/support/cellar-samples";
import { TestDevice } from "@kratje/test/support/test-device";
import { screen } from "@testing-library/react-native";
import { field, fill, pause, shows, tap } from "../support/gestures";
import { launchApp } from "../support/launch-app";
import { EMAIL, signedInPhone } from "../support/online-phone";
import { stockedPhone } from "../support/stocked-phone";

/** Makes a change on another device, and waits until this one has pulled it. */
async function meanwhile(backend, change) {
  const tablet = await TestDevice.signedIn(backend, EMAIL);
  await tablet.cellar.write(change);
  await tablet.sync();
  await pause(61_000);
  await pause();
}

test("a note that is being typed outlives its beer's deletion elsewhere, and brings it back", async () => {
  const { backend, services, beerId, stored } = await signedInPhone();
  await launchApp({ ...services, url: `/beers/${beerId}` });
  await tap("Add tasting note");
  await fill({ "How was it?": "Banana and clove" });
  await meanwhile(backend, (edit) => deleteBeers(edit, [beerId]));
  expect((await stored()).beers).toMatchObject([{ deleted: true }]);
  expect(field("How was it?")).toHaveDisplayValue("Banana and clove");

  await tap("Save");
  expect(await stored()).toMatchObject({
    beers: [{ deleted: false }],
    tastings: [{ note: "Banana and clove" }],
  });
});

test("Take out doesn't jump to another batch when the chosen one is emptied elsewhere", async () => {
  const { backend, services, cellar, beerId, batchId } = await signedInPhone();
  await cellar.write((edit) => addBatch(edit, beerId, batchDetails({ place: "stash" })));
  await launchApp({ ...services, url: `/beers/${beerId}` });
  await tap("Take out");
  await meanwhile(backend, (edit) => takeOut(edit, batchId, 6));
  expect(shows(/Those bottles are gone/)).toBe(true);
  expect(screen.getByRole("button", { name: "Take out" })).toBeDisabled();
});

test("deleting a shared group revokes it first, or says that it is still open", async () => {
  const { backend, services, cellar, account, stored } = await signedInPhone();
  const id = await cellar.write((edit) => addGroup(edit, "For trade"));
  await launchApp({ ...services, url: `/groups/${id}` });
  await tap("Share", "Make a public link", "Back");
  const key = (await stored()).groups[0].public_slug;

  backend.switches.offline = true;
  await tap("More actions", /Delete group/, "Delete group");
  expect(shows(/keep working until this phone syncs/)).toBe(true);
  expect((await stored()).groups).toMatchObject([{ deleted: false }]);

  backend.switches.offline = false;
  await tap("Cancel", "More actions", /Delete group/, "Delete group");
  await expect(account.session().call(viewGroup({ kind: "link", key }))).rejects.toMatchObject({
    code: "not_found",
  });
});

test("a signed-out phone can be rid of its collection, after a question", async () => {
  const { account, services, stored } = await signedInPhone();
  await account.signOut();
  await launchApp({ ...services, url: "/settings" });
  await tap("Erase this phone's collection");
  expect(shows("Lose 3 changes?")).toBe(true);
  await tap("Erase collection");
  expect((await stored()).beers).toEqual([]);
});

test("a beer that is recognised by its name keeps the barcode that was scanned for it", async () => {
  const { openDatabase, stored } = await stockedPhone();
  await launchApp({ openDatabase, url: "/beers/new?barcode=96385074" });
  await fill({ Name: "test tripel" });
  await tap("Add bottles", "Add 1 bottle");
  expect(await stored()).toMatchObject({
    beers: [{ barcode: "96385074" }],
    batches: [{ count: 7 }],
  });
});
