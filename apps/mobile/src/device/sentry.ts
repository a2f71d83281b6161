import * as Sentry from "@sentry/react-native";
import { scrubCrashReport } from "./scrub-crash-report";
import type { CrashReporter } from "./services";

/** Without a DSN, Sentry is never started. */
export function startCrashReporting(dsn: string | undefined, appVersion: string): CrashReporter {
  if (!dsn) return { report: () => undefined };

  Sentry.init({
    dsn,
    release: `kratje@${appVersion}`,
    // The native SDKs add an installation id, keep reports on disk, and bypass beforeSend.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
      Sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend: scrubCrashReport,
  });
  return { report: (error) => void Sentry.captureException(error) };
}
