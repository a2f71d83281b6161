import { createHash } from "node:crypto";
import { describe, expect, test } from "vitest";
import { call } from "../support/calls";
import { shareBeers } from "../support/shared-group";
import { newUser } from "../support/user";
import { aGroup } from "../support/wire-samples";
import { bothBackends } from "./both-backends";

const BROWSER = "text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8";
const AMOUNTS = { count: 47, size_ml: 1500, year: 1987, price_cents: 1295, currency: "EUR" };

describe.each(await bothBackends())("the %s backend's public page", (_, backend) => {
  const visit = (route, headers?) =>
    call(backend, route, { headers: { accept: BROWSER, ...headers } });

  async function publish(change?, label = { name: "Orval" }, group?) {
    const owner = await newUser(backend);
    const { beer, batch } = await owner.stock(
      { ...label, abv: 6.2, notes: "Secret" },
      { ...AMOUNTS, shelf: "Secret", note: "Secret" },
    );
    return { owner, beer, batch, ...(await shareBeers(owner, [beer], change, group)) };
  }

  test("is the same to the byte whatever the hidden amounts are", async () => {
    const { owner, batch, page } = await publish();
    const { outcome, text } = await visit(page);
    expect(outcome).toBe("200");
    expect(text).toContain("<h3>Orval</h3>");
    expect(text).not.toMatch(/bottles|€|1987/);
    await owner.stock({}, { beer_id: batch.beer_id, year: 2020, price_cents: 1 });
    expect((await visit(page)).text).toBe(text);
  });

  test("with amounts still holds no note, place, id, owner or invite code", async () => {
    const { owner, beer, batch, group, invite_code, page } = await publish({ show_amounts: true });
    const { text } = await visit(page);
    expect(text).toContain("47 × 1,500 ml · 1987 · €12.95 each");
    const ids = [owner.user_id, owner.email, beer.id, batch.id, group.id, invite_code];
    expect(text).not.toMatch(new RegExp(["secret", "fridge", ...ids].join("|"), "i"));
  });

  test("keeps markup in names as text", async () => {
    const name = `</title><script>alert("&")</script>`;
    const { page } = await publish({}, { name, brewery: name, style: name }, aGroup({ name }));
    const { text } = await visit(page);
    expect(text).not.toContain("<script");
    expect(text).toContain(
      "<h3>&lt;/title&gt;&lt;script&gt;alert(&quot;&amp;&quot;)&lt;/script&gt;",
    );
  });

  test.each([
    ["", "de, nl-BE;q=0.8, en;q=0.5", "nl"],
    ["", "nl;q=0.2, en-GB", "en"],
    ["", "fr", "en"],
    ["?lang=nl", "en", "nl"],
    ["?lang=xx", "nl", "nl"],
  ])("at '%s' for a browser that reads '%s' is in %s", async (query, accepted, language) => {
    const { page } = await publish({ show_amounts: true });
    const { text } = await visit(page + query, { "accept-language": accepted });
    expect(text).toContain(`<html lang="${language}">`);
    expect(text).toMatch(language === "nl" ? /47 flessen.*6,2%/s : /47 bottles.*6\.2%/s);
  });

  test.each(["200", "404"])("with status %s loads and stores nothing", async (status) => {
    const { page } = await publish();
    const { outcome, headers, text } = await visit(status === "200" ? page : `${page}0`);
    const styles = /<style>(.*)<\/style>/s.exec(text)[1];
    const hash = createHash("sha256").update(styles).digest("base64");

    expect(outcome).toBe(status);
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": "text/html; charset=UTF-8",
      "content-security-policy": expect.stringContaining(
        `default-src 'none'; style-src 'sha256-${hash}';`,
      ),
      "cache-control": "no-store",
      "referrer-policy": "no-referrer",
      "x-robots-tag": "noindex, nofollow",
    });
    expect(headers.has("set-cookie")).toBe(false);
    expect(text).not.toMatch(/<script|(src|href)="(?!data:|kratje:|\?lang=)/);
  });

  test("of an empty group says so, and links to the app", async () => {
    const { page, public_slug } = await shareBeers(await newUser(backend), []);
    const { text } = await visit(page);
    expect(text).toContain("No beers in this group yet");
    expect(text).toContain(`href="kratje://g/${public_slug}"`);
  });

  test("is the same for a revoked link as for one that never was", async () => {
    const { owner, share, page } = await publish();
    await owner.succeed(share, { link: false });
    const { outcome, text } = await visit(page);
    expect(text).toContain("This link doesn’t work");
    expect(await visit("GET /g/%00")).toMatchObject({ outcome, text });
  });
});
