import type { CrashReporter } from "@kratje/mobile/src/device/services";

export const silentCrashReporter: CrashReporter = { report: () => undefined };
