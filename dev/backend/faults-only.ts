import type { Logger } from "@kratje/backend/services";

export const faultsOnly: Logger = {
  info: () => undefined,
  warn: () => undefined,
  error: (facts, message) => console.error(message, facts),
};
