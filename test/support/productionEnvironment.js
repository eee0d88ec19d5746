/** Sample values for the variables in `.env.example`. */
export const PRODUCTION_ENV = {
  EXPO_NO_DOTENV: "1",
  FIREBASE_API_KEY: "sample-api-key",
  FIREBASE_PROJECT_ID: "sample-project",
  FIREBASE_APP_ID: "sample-app-id",
  MEDIA_URL: "https://media.example.com/",
  GOOGLE_MAPS_ANDROID_KEY: "sample-android-maps-key",
  GOOGLE_MAPS_IOS_KEY: "sample-ios-maps-key",
  LINK_HOST: "go.example.com",
};
