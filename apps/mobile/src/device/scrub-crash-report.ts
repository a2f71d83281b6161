import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";
import { Platform } from "react-native";

const ERROR_CLASS = /^[A-Za-z]*(Error|Exception)$/;
const APP_BUNDLE = /^app:\/\/\/(main\.jsbundle|index\.android\.bundle)$/;

/**
 * Builds the report anew from an allow-list: which kind of error, where in the code, and on which
 * version. Messages stay behind, since any of them may quote a beer, an address or a share code.
 */
export function scrubCrashReport(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, platform, level, release, environment, sdk } = event;
  return {
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    sdk,
    contexts: { os: { name: Platform.OS, version: String(Platform.Version) } },
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}

function scrubException({ type = "", value = "", mechanism, stacktrace }: Exception): Exception {
  return {
    type: ERROR_CLASS.test(type) ? type : "Error",
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.flatMap((frame) => scrubFrame(frame, value) ?? []) },
  };
}

/** A stack starts with its message, and Sentry reads any line with a link or a slash as a frame. */
function scrubFrame(frame: StackFrame, message: string): StackFrame | null {
  const { filename = "", function: name = "", lineno, colno, in_app } = frame;
  if (!APP_BUNDLE.test(filename) || lineno === undefined || colno === undefined) return null;
  return { filename, function: message.includes(name) ? "?" : name, lineno, colno, in_app };
}
