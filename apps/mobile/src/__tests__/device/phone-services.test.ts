import { Linking } from "react-native";
import { phoneServices } from "@/device/phone-services";

jest.mock("@sentry/react-native", () => ({}));
jest.mock("expo-sqlite", () => ({}));
jest.mock("expo-crypto", () => ({ randomUUID: () => "id from the phone" }));
jest.mock("expo-constants", () => ({ expoConfig: { version: "4.5.6" } }));

const services = phoneServices({ sentryDsn: undefined });

test("the version is the build's own", () => {
  expect(services.appVersion).toBe("4.5.6");
});

test("ids come from expo-crypto, since Hermes has no crypto of its own", () => {
  expect(services.newId()).toBe("id from the phone");
});

test("Settings opens through the system", async () => {
  await services.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
