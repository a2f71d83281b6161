import type { DeviceServices } from "@/device/services";

const KEY = "kratje-session-token";

export const localVault: DeviceServices["vault"] = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};
