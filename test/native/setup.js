// Replaces the native modules and network clients that cannot run under Jest.

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@notifee/react-native", () =>
  require("@notifee/react-native/jest-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@sentry/react-native", () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  PROVIDER_GOOGLE: "google",
}));
jest.mock("expo-video", () => ({ VideoView: "VideoView" }));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));
jest.mock("expo-constants", () => ({
  expoConfig: {
    slug: "hammerday",
    version: "1.0.0",
    extra: {
      mediaUrl: "https://media.example.com",
      linkHost: "go.example.com",
    },
  },
}));

jest.mock("firebase/app", () => ({ initializeApp: jest.fn() }));
jest.mock("firebase/auth", () => require("./fakeFirebase.js").authModule);
jest.mock(
  "firebase/firestore",
  () => require("./fakeFirebase.js").firestoreModule,
);
jest.mock(
  "firebase/functions",
  () => require("./fakeFirebase.js").functionsModule,
);
