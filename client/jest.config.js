const UNCOMPILED =
  "react-native|@react-native|expo|@expo|@react-navigation|nativewind|@shopify|standard-navigation|color";

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
  setupFilesAfterEnv: ["<rootDir>/test/setUp.ts"],
  transform: {
    "\\.[jt]sx?$": ["babel-jest", { caller: { name: "metro", bundler: "metro", platform } }],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNCOMPILED})`,
    "/node_modules/react-native-(reanimated|worklets)/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  moduleNameMapper: {
    "^@react-native-vector-icons/material-design-icons$":
      "<rootDir>/src/components/icons/PaperIcon.tsx",
  },
});

module.exports = { projects: ["ios", "android"].map(project), testTimeout: 60_000 };
