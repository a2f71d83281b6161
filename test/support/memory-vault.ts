import type { TokenVault } from "@kratje/client/account/session";

export function memoryVault(token: string | null = null): TokenVault {
  return {
    read: async () => token,
    write: async (next) => void (token = next),
    clear: async () => void (token = null),
  };
}
