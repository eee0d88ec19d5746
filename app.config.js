import { palette } from "./src/constants/palette.js";

const APP_ID = "com.hammerday.app";

const REQUIRED_VARIABLES = [
  "FIREBASE_API_KEY",
  "FIREBASE_PROJECT_ID",
  "FIREBASE_APP_ID",
  "MEDIA_URL",
  "GOOGLE_MAPS_ANDROID_KEY",
  "GOOGLE_MAPS_IOS_KEY",
];

const getPlugins = (env) => [
  "expo-font",
  "expo-image",
  "expo-localization",
  "expo-video",
  "@sentry/react-native",
  [
    "expo-splash-screen",
    {
      image: "./assets/splash-icon.png",
      imageWidth: 180,
      backgroundColor: palette.greenDeep,
    },
  ],
  [
    "expo-location",
    {
      locationWhenInUsePermission:
        "Hammerday uses your location to show how far away each lot is. It is never stored.",
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    "react-native-maps",
    {
      androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
      iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
    },
  ],
  [
    "expo-build-properties",
    {
      android: {
        extraMavenRepos: [
          "../../node_modules/@notifee/react-native/android/libs",
        ],
      },
    },
  ],
];

/** Returns the production Expo config. Throws if any of `REQUIRED_VARIABLES` is unset. */
export default ({ config }) => {
  const { env } = process;
  const missingVariables = REQUIRED_VARIABLES.filter((name) => !env[name]);
  if (missingVariables.length > 0)
    throw new Error(
      `Missing environment variables: ${missingVariables.join(", ")}. See .env.example`,
    );
  const linkHosts = env.LINK_HOST ? [env.LINK_HOST] : [];

  return {
    ...config,
    name: "Hammerday",
    slug: "hammerday",
    scheme: "hammerday",
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "light",
    icon: "./assets/icon.png",
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    },
    android: {
      package: APP_ID,
      // A backup would copy the Auth session and cached bids to another device.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        backgroundColor: palette.greenDeep,
      },
      permissions: ["android.permission.POST_NOTIFICATIONS"],
      blockedPermissions: [
        "READ_EXTERNAL_STORAGE",
        "WRITE_EXTERNAL_STORAGE",
        "SYSTEM_ALERT_WINDOW",
      ].map((name) => `android.permission.${name}`),
      intentFilters: linkHosts.map((host) => ({
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [{ scheme: "https", host, pathPrefix: "/lot/" }],
      })),
    },
    plugins: getPlugins(env),
    extra: {
      firebase: {
        apiKey: env.FIREBASE_API_KEY,
        projectId: env.FIREBASE_PROJECT_ID,
        appId: env.FIREBASE_APP_ID,
      },
      mediaUrl: env.MEDIA_URL.replace(/\/$/, ""),
      sentryDsn: env.SENTRY_DSN,
      linkHost: env.LINK_HOST,
    },
  };
};
