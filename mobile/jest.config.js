const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "nativewind",
  "@shopify/flash-list",
  "sonner-native",
];

module.exports = {
  testTimeout: 60_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["<rootDir>/src/**/*.test.tsx"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setupJest.js"],
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
    moduleNameMapper: { "\\.(css|mp3)$": "<rootDir>/test/assetStub.js" },
  })),
};
