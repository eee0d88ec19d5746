/** Packages that publish ES modules or JSX, and so need Babel. */
const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@iconify-icons",
  "@notifee",
  "@shopify",
  "geolib",
];

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/test/native"],
  resolver: "react-native-worklets/jest/resolver",
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/test/native/setup.js",
  ],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      {
        presets: ["babel-preset-expo"],
        caller: { name: "metro", bundler: "jest", platform },
      },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
  ],
});

export default {
  projects: ["ios", "android"].map(createProject),
  testTimeout: 120_000,
  verbose: true,
};
