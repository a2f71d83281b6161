/** Packages whose name starts with one of these ship code that Jest can't run as it is. */
const NEED_BABEL = [
  "@?react-native",
  "@?expo",
  "@exodus/bytes",
  "@material/material-color-utilities",
  "@reduxjs",
  "@sentry",
  "@shopify/flash-list",
  "color",
  "hucre",
  "immer",
  "react-redux",
  "standard-navigation",
];

function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    testMatch: ["**/__tests__/**/*.test.ts?(x)"],
    setupFiles: ["<rootDir>/src/__tests__/support/native-modules.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
      `/node_modules/(?!${NEED_BABEL.join("|")})`,
      // Babel can't transform its own parts.
      "/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/",
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(project),
  // A file's first test also compiles every route.
  testTimeout: 120_000,
};
