import { impactAsync, notificationAsync } from "expo-haptics";
import { phoneHaptics } from "@/device/haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

test.each([
  ["tick", "light", impactAsync],
  ["success", "success", notificationAsync],
])("%s plays %s feedback, and absorbs a refusal", (name, style, nativeCall) => {
  const refusal = Promise.reject(new Error("No vibrator"));
  const handle = jest.spyOn(refusal, "catch");
  nativeCall.mockReturnValue(refusal);

  phoneHaptics[name]();

  expect(nativeCall).toHaveBeenCalledWith(style);
  return expect(handle.mock.results[0].value).resolves.toBeUndefined();
});
