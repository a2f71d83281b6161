import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { PHONE_PROJECT, runExpo } from "@kratje/dev/expo-cli";
import { describe, expect, test } from "vitest";
import lockfile from "../../package-lock.json";

const ROOT = join(import.meta.dirname, "../..");

const config = JSON.parse(
  await runExpo(PHONE_PROJECT, ["config", "--type", "introspect", "--json"]),
);
const { android, ios } = config._internal.modResults;

describe("an Android release", () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  const names = (elements) => elements.map(({ $ }) => $["android:name"]);
  const removed = (elements) => names(elements.filter(({ $ }) => $["tools:node"] === "remove"));

  /** Gradle adds these when it merges manifests, so introspection doesn't show them. */
  function permissionsOfPackages() {
    return Object.keys(lockfile.packages)
      .map((folder) => join(ROOT, folder, "android/src/main/AndroidManifest.xml"))
      .filter(existsSync)
      .flatMap((file) => [
        ...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*android:name="(.*?)"/g),
      ])
      .map(([, name]) => name);
  }

  test("has no permission but camera, network and vibration", () => {
    const asked = new Set([...names(manifest["uses-permission"]), ...permissionsOfPackages()]);
    for (const name of removed(manifest["uses-permission"])) asked.delete(name);

    expect([...asked].sort()).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.CAMERA",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  test("refuses cleartext traffic", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBe("false");
    expect(application.$).not.toHaveProperty("android:networkSecurityConfig");
  });

  test("leaves out ML Kit's metrics uploader", () => {
    const uploader = "com.google.android.datatransport.runtime";
    expect(removed(application.service)).toEqual([
      `${uploader}.backends.TransportBackendDiscovery`,
      `${uploader}.scheduling.jobscheduling.JobInfoSchedulerService`,
    ]);
    expect(removed(application.receiver)).toEqual([
      `${uploader}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
    ]);
  });

  test("opens kratje:// links and no others", () => {
    const links = application.activity[0]["intent-filter"].flatMap(({ data = [] }) => data);
    expect(links.map(({ $ }) => $["android:scheme"])).toEqual(["kratje"]);
  });
});

describe("an iOS release", () => {
  const { infoPlist, entitlements } = ios;

  test("asks for the camera alone", () => {
    // A build phase of the dev launcher takes its own text out of a release.
    const { NSLocalNetworkUsageDescription, ...released } = infoPlist;
    expect(NSLocalNetworkUsageDescription).toContain("Expo Dev Launcher");

    const reasons = Object.keys(released).filter((key) => key.endsWith("UsageDescription"));
    expect(reasons).toEqual(["NSCameraUsageDescription"]);
    expect(entitlements).toEqual({});
  });

  test("says why in English and Dutch", () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(["en", "nl"]);
    expect(infoPlist.NSCameraUsageDescription).toContain("to scan barcodes");
    expect(config.locales.nl.ios.NSCameraUsageDescription).toContain("te scannen");
  });

  test("refuses cleartext traffic", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test("declares what it collects, and no tracking", () => {
    const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } = config.ios.privacyManifests;
    expect(NSPrivacyTracking).toBe(false);
    expect(
      NSPrivacyCollectedDataTypes.map((data) => [
        data.NSPrivacyCollectedDataType,
        data.NSPrivacyCollectedDataTypeLinked,
      ]),
    ).toEqual([
      ["NSPrivacyCollectedDataTypeEmailAddress", true],
      ["NSPrivacyCollectedDataTypeUserID", true],
      ["NSPrivacyCollectedDataTypeOtherUserContent", true],
      ["NSPrivacyCollectedDataTypeCrashData", false],
    ]);
  });

  test("opens kratje:// links", () => {
    expect(infoPlist.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: ["kratje", "app.kratje"] }]);
  });

  test("follows the phone's light or dark mode", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  });
});
