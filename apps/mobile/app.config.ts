import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const IDENTIFIER = "app.kratje";

/** The stores want a number that grows with each release: 1.2.3 is 1002003. */
const BUILD_NUMBER = version.split(".").reduce((number, part) => number * 1000 + Number(part), 0);

const CAMERA_REASON = {
  en: "Kratje uses the camera to scan barcodes and trade codes. It keeps no pictures.",
  nl: "Kratje gebruikt de camera om streepjescodes en ruilcodes te scannen. Er worden geen beelden bewaard.",
};

/** What PRIVACY.md says leaves the phone, in Apple's terms, and whether it is tied to the user. */
const COLLECTED = { EmailAddress: true, UserID: true, OtherUserContent: true, CrashData: false };

const isDevelopmentBuild = process.env.APP_VARIANT === "development";

const config: ExpoConfig = {
  name: "Kratje",
  slug: "kratje",
  version,
  scheme: "kratje",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    en: { ios: { NSCameraUsageDescription: CAMERA_REASON.en } },
    nl: { ios: { NSCameraUsageDescription: CAMERA_REASON.nl } },
  },
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    // Without this, React Native writes a manifest that says that nothing is collected.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: Object.entries(COLLECTED).map(([kind, linked]) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: linked,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
      })),
    },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        // A development build loads its code from Metro, over HTTP.
        NSAllowsLocalNetworking: isDevelopmentBuild,
      },
    },
  },
  android: {
    package: IDENTIFIER,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#1E5B45",
    },
    // Without an account, the phone's own backup is all that outlives a lost phone.
    allowBackup: true,
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-dev-client", { addGeneratedScheme: isDevelopmentBuild }],
    // Its backup rules would leave the collection out. The token's key never leaves the phone anyway.
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
    ["expo-localization", { supportedLocales: Object.keys(CAMERA_REASON) }],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_REASON.en,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 160,
        backgroundColor: "#F8F9F6",
        dark: { image: "./assets/splash.png", backgroundColor: "#171A18" },
      },
    ],
    "./plugins/without-cleartext-traffic.ts",
    "./plugins/without-ml-kit-metrics.ts",
  ],
};

export default config;
