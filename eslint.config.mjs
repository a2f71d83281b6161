import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const TESTS = ["**/__tests__/**", "**/tests/**", "test/**"];

const workspace = (name) => [`@kratje/${name}`, `@kratje/${name}/*`];
const TOOLING = ["dev", "test", "bench"].flatMap((name) => [
  ...workspace(name),
  `**/../${name}/**`,
]);
const APPS = ["mobile", "backend"].flatMap(workspace);
const INTERFACE = ["react", "react-*", "expo", "expo-*"];

/** Imports run one way: apps → client → rules → schemas. */
function mayNotImport(folder, names) {
  const patterns = [
    { group: TOOLING, message: "Code that ships does not import dev/, test/ or bench/." },
    { group: names, message: "Imports run one way: apps → client → rules → schemas." },
    { regex: "^\\.\\./.*/src/", message: "Import another workspace by its name." },
  ];
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "apps/mobile/android/", "apps/mobile/ios/"]),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-import-type-side-effects": "error",
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/no-invalid-void-type": "off",
    },
  },
  {
    files: ["**/*.{js,cjs}"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["{apps,packages}/*/src/**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    // A promise that nobody awaits is a save that can fail unseen.
    rules: { "@typescript-eslint/no-floating-promises": "error" },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}", "dev/**/*.tsx"],
    extends: [reactHooks.configs.flat.recommended],
  },
  mayNotImport("packages/schemas", [
    ...APPS,
    ...INTERFACE,
    ...["client", "rules"].flatMap(workspace),
  ]),
  mayNotImport("packages/rules", [...APPS, ...INTERFACE, ...workspace("client")]),
  mayNotImport("packages/client", [...APPS, ...INTERFACE]),
  mayNotImport("apps/mobile", workspace("backend")),
  mayNotImport("apps/backend", ["mobile", "client"].flatMap(workspace)),
);
