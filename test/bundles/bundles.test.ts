import { readFileSync } from "node:fs";
import { join } from "node:path";
import { PHONE_PROJECT, runExpo } from "@kratje/dev/expo-cli";
import { beforeAll, describe, expect, test } from "vitest";

const EXPORT = join(PHONE_PROJECT, "dist");
const PLATFORMS = ["android", "ios"];
const HERMES_MAGIC = 0x1f1903c103bc1fc6n;

const OUR_TOOLING = /^\/(dev|test|bench)\/|^\/(apps|packages)\/.*\/__tests__\//;
const STAND_INS =
  /\/node_modules\/(react-native-web|react-native-tab-view|barcode-detector|zxing-wasm|sql\.js)\//;

const readJson = (file) => JSON.parse(readFileSync(file, "utf8"));

beforeAll(async () => {
  const platforms = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  await runExpo(PHONE_PROJECT, ["export", ...platforms, "--source-maps", "--output-dir", EXPORT]);
});

describe.each(PLATFORMS)("the %s bundle", (platform) => {
  let bundle, sources;
  beforeAll(() => {
    bundle = join(EXPORT, readJson(join(EXPORT, "metadata.json")).fileMetadata[platform].bundle);
    sources = readJson(`${bundle}.map`).sources;
  });

  test("is Hermes bytecode", () => {
    expect(readFileSync(bundle).readBigUInt64LE()).toBe(HERMES_MAGIC);
  });

  // This also shows that paths have the form that the next tests look for.
  test("holds the phone entry, the routes and the real pager", () => {
    expect(sources).toContain("/apps/mobile/index.ts");
    expect(sources).toContainEqual(expect.stringMatching("^/apps/mobile/src/app/.*tsx$"));
    expect(sources).toContainEqual(expect.stringMatching("/node_modules/react-native-pager-view/"));
  });

  test("holds nothing from dev/, test/ or bench/", () => {
    expect(sources.filter((source) => OUR_TOOLING.test(source))).toEqual([]);
  });

  test("holds none of the stand-ins' libraries", () => {
    expect(sources.filter((source) => STAND_INS.test(source))).toEqual([]);
  });
});
