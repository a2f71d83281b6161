import { defineConfig } from "tsup";

export default defineConfig({
  entry: ["src/index.ts", "src/commands/*.ts"],
  format: "esm",
  target: "node20",
  clean: true,
  // With its libraries bundled, dist/ runs anywhere by itself, and starts about 30 MiB smaller.
  noExternal: [/./],
  outExtension: () => ({ js: ".mjs" }),
  // The CommonJS libraries among them require Node's own modules.
  banner: {
    js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
  },
});
