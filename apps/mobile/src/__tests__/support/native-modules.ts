import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// Nothing has a size in Jest, and FlashList draws only the rows that fit. This is the half of its
// own jestSetup that works: the other half replaces FlashList with an export that it lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(72),
  };
});

// Where it finds Node's Buffer, this library counts on Node's TextDecoder too, which Expo has
// replaced. A phone has no Buffer, so it loads without one here, and decodes as it does there.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual("@exodus/bytes/encoding-lite.js");
globalThis.Buffer = Buffer;

// Node has one and a phone doesn't, so there a workbook is inflated in JavaScript.
globalThis.DecompressionStream = undefined;
