import { addNetworkStateListener } from "expo-network";
import { setItemAsync } from "expo-secure-store";
import { watchConnection } from "@/device/connection";
import { secureVault } from "@/device/token-vault";

jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn() }));
jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this device only",
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

test("the token is kept in the keychain, for this device only", async () => {
  await secureVault.write("secret");
  expect(await secureVault.read()).toBe("secret");
  expect(setItemAsync.mock.calls[0][2]).toEqual({ keychainAccessible: "this device only" });

  await secureVault.clear();
  expect(await secureVault.read()).toBeNull();
});

test("the connection is watched until told to stop", () => {
  const remove = jest.fn();
  const seen = [];
  addNetworkStateListener.mockImplementation((listener) => {
    [{ isConnected: false }, { isConnected: true }].forEach(listener);
    return { remove };
  });

  watchConnection((online) => seen.push(online))();
  expect(seen).toEqual([false, true]);
  expect(remove).toHaveBeenCalledTimes(1);
});
