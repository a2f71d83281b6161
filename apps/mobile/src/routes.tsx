import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

const routeFiles = require.context("./app", true, /\.tsx?$/);

/** Alone in its file, so that Fast Refresh picks up a new route without running the entry again. */
export function Routes(): ReactElement {
  return <ExpoRoot context={routeFiles} />;
}
