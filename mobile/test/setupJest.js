const { configure } = require("@testing-library/react-native");

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
// expo-router's testing library installs this mock, which lacks useReducedMotion.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

configure({ asyncUtilTimeout: 10_000 });
