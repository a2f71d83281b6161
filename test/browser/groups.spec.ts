import { expect, test } from "./support/fixtures";

test("a group is made, filled, renamed, emptied and deleted", async ({ app, page }) => {
  await app.addBeer("Orval");
  await app.tap("Add to group", "New group");
  await app.fill({ "Group name": "Trapists" });
  await app.tap("Save", "Back");
  await app.addBeer("Chimay Bleue", { list: "Wish" });
  await app.tap("Back");

  await app.tab("Groups").tap();
  await app.row("Trapists").tap();
  await app.tap("Add beers");
  await app.search("chim");
  await page.getByRole("checkbox", { name: "Chimay Bleue" }).tap();
  await app.tap("OK", "More actions", "Rename group");
  await app.fill({ "Group name": "Trappists" });
  await app.tap("Save", "Remove Orval from this group");
  await expect(app.row("Orval")).toBeHidden();

  await page.reload();
  await expect(app.heading("Trappists")).toBeVisible();
  await expect(app.row("Chimay Bleue")).toBeVisible();
  await app.tap("More actions", /Delete group/);
  await app.tab("Groups").tap();
  await expect(app.heading("No groups yet")).toBeVisible();
  await app.tab("Lists").tap();
  await expect(app.tab("Wish 1")).toBeVisible();
});
