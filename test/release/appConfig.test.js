import assert from "node:assert/strict";
import { test } from "node:test";
import { PRODUCTION_ENV } from "../support/productionEnvironment.js";
import { runExpo } from "../support/webBuild.js";

const { stdout } = await runExpo(
  ["config", "--type=introspect", "--json"],
  PRODUCTION_ENV,
);
const { android, ios } = JSON.parse(stdout)._internal.modResults;
const { manifest } = android.manifest;

test("a missing environment variable fails the config by name", async () => {
  await assert.rejects(
    runExpo(["config"], { ...PRODUCTION_ENV, MEDIA_URL: "" }),
    /Missing environment variables: MEDIA_URL/,
  );
});

test("each platform gets its own Google Maps key", () => {
  const keyEntry = manifest.application[0]["meta-data"].find(
    ({ $ }) => $["android:name"] === "com.google.android.geo.API_KEY",
  );
  assert.equal(
    keyEntry.$["android:value"],
    PRODUCTION_ENV.GOOGLE_MAPS_ANDROID_KEY,
  );
  assert.equal(ios.infoPlist.GMSApiKey, PRODUCTION_ENV.GOOGLE_MAPS_IOS_KEY);
});

test("iOS declares a usage description for foreground location only", () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith("UsageDescription"),
  );
  assert.deepEqual(usageKeys, ["NSLocationWhenInUseUsageDescription"]);
});

test("Android requests only location, network and notification permissions", () => {
  const permissions = manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""));
  assert.deepEqual(permissions.sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "VIBRATE",
  ]);
});

test("the Android build includes notifee's Maven repository", () => {
  const { value } = android.gradleProperties.find(
    ({ key }) => key === "android.extraMavenRepos",
  );
  assert.match(value, /@notifee\/react-native\/android\/libs/);
});
