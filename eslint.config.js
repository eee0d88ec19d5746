import expo from "eslint-config-expo/flat.js";
import globals from "globals";

const DEV_CODE = {
  regex: "(^|/)(dev|test|bench)/",
  message: "Shipped code never imports dev tooling or tests.",
};
const SERVER_CODE = {
  regex: "/functions/(?!auction/)",
  message: "The app shares only functions/auction with the server.",
};
const DEVICE_AND_FIREBASE = {
  regex:
    "^(firebase/|@notifee/|@sentry/|@react-native-async-storage/|@react-native-community/|expo-(clipboard|crypto|linking|localization|location)$)",
  message: "Only src/services touches Firebase or the device.",
};
const layersAbove = (...folders) => ({
  regex: `/(${folders.join("|")})/`,
  message: "Imports go one way: screens, components, hooks, services, utils.",
});
const forbid = (files, ...patterns) => ({
  files,
  rules: {
    "no-restricted-imports": ["error", { patterns: [DEV_CODE, ...patterns] }],
  },
});

const EMULATOR_CHECK = {
  selector: "Identifier[name=/emulator/i]",
  message: "Shipped code never asks whether it runs in an emulator.",
};
const STRAY_QUERY = {
  selector:
    "CallExpression:matches([callee.name=/^(where|orderBy)$/], [callee.property.name=/^(where|orderBy)$/])",
  message: "Build queries in a queries.js, where the index test finds them.",
};

const SHIPPED = [
  "index.js",
  "App.js",
  "src/**",
  "functions/**",
  "scripts/operator/**",
];

export default [
  { ignores: [".dev/", "**/dist/", "**/.expo/"] },
  ...expo,
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: [
      "functions/**",
      "scripts/**",
      "dev/**",
      "test/**",
      "*.config.{js,cjs}",
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/native/**"], languageOptions: { globals: globals.jest } },
  {
    files: SHIPPED,
    rules: { "no-restricted-syntax": ["error", EMULATOR_CHECK] },
  },
  {
    files: SHIPPED,
    ignores: ["**/queries.js"],
    rules: { "no-restricted-syntax": ["error", EMULATOR_CHECK, STRAY_QUERY] },
  },
  forbid(SHIPPED),
  forbid(["functions/auction/**"], {
    regex: "^(\\.\\./|firebase|node:)",
    message: "The auction's rules are pure: the app imports them too.",
  }),
  forbid(
    ["src/{screens,navigation}/**"],
    SERVER_CODE,
    DEVICE_AND_FIREBASE,
    layersAbove("services"),
  ),
  forbid(
    ["src/components/**"],
    SERVER_CODE,
    DEVICE_AND_FIREBASE,
    layersAbove("services", "screens"),
  ),
  forbid(
    ["src/{hooks,contexts}/**"],
    SERVER_CODE,
    DEVICE_AND_FIREBASE,
    layersAbove("screens", "components"),
  ),
  forbid(
    ["src/services/**"],
    SERVER_CODE,
    layersAbove("screens", "components", "hooks", "contexts"),
  ),
  forbid(
    ["src/{utils,constants}/**"],
    SERVER_CODE,
    DEVICE_AND_FIREBASE,
    layersAbove("screens", "components", "hooks", "contexts", "services"),
  ),
];
