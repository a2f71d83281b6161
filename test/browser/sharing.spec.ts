import { newAddress } from "../support/quick-sign-in";
import { expect, test } from "./support/fixtures";

async function openShareOptions(app) {
  await app.addBeer("Fou' Foune", { Brewery: "Cantillon", Notes: "Behind the boiler" });
  await app.addBatch(17, { "Price per bottle": "23,45" });
  await app.tap("Add to group", "New group");
  await app.fill({ "Group name": "For trade" });
  await app.tap("Save");
  await expect(app.button("For trade")).toBeVisible();
  await app.signIn(newAddress());
  await app.page.goto("/groups");
  await app.row("For trade").tap();
  await app.tap("Share");
}

test("check 11: a public link shows names, and no counts or prices until allowed", async ({
  app,
  openPhone,
}) => {
  await openShareOptions(app);
  await expect(app.toggle("Show counts and prices")).not.toBeChecked();
  await app.tap("Make a public link");
  const link = await app.text(/^http/).textContent();

  const visitor = await openPhone();
  await visitor.page.goto(link);
  const body = visitor.page.locator("body");
  await expect(body).toContainText("Fou' Foune");
  await expect(body).not.toContainText(/17|23[.,]45|boiler|Fridge/);

  await app.toggle("Show counts and prices").tap();
  await expect(app.toggle("Show counts and prices")).toBeChecked();
  await visitor.page.reload();
  await expect(body).toContainText(/17.*23\.45/s);

  // The same link in the app, where it needs no account either.
  await visitor.page.goto(new URL(link).pathname);
  await expect(visitor.text("17 × 330 ml · €23.45")).toBeVisible();
});

test("an invite code opens the group, marks wishes, is remembered, and can be revoked", async ({
  app,
  openPhone,
}) => {
  await openShareOptions(app);
  await app.tap("Make an invite code");
  const code = await app.text(/^\w{4}-\w{4}$/).textContent();

  const friend = await openPhone();
  await friend.addBeer("fou’ foune", { Brewery: "Cantillon", list: "Wish" });
  await friend.signIn(newAddress());
  await friend.page.goto("/groups");
  await friend.tap("Join group");
  await friend.fill({ "Invite code": code.toLowerCase().replace("-", " ") });
  await friend.tap("Look up");
  await expect(friend.text("1 beer · 1 on your Wish list")).toBeVisible();
  await friend.tap("Back");
  await expect(friend.row("For trade")).toContainText("Shared with you");

  await app.tap("Revoke");
  await app.page.getByRole("dialog").getByRole("button", { name: "Revoke" }).tap();
  await expect(app.button("Make an invite code")).toBeVisible();
  await friend.page.reload();
  await friend.row("For trade").tap();
  await expect(friend.heading("This code or link doesn't work")).toBeVisible();
});
