import { defineConfig } from "tsup";

export default defineConfig({
  entry: ["src/index.ts", "src/commands/*.ts"],
  format: "esm",
  target: "node20",
  clean: true,
  // The workspaces are unbuilt TypeScript, so they go into the bundle.
  noExternal: [/^@kratje\//],
});
