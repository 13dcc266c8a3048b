import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "ごみカレンダー",
  slug: "gomi-calendar",
  scheme: "gomi-calendar",
  version: "1.0.0",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  extra: {
    contentBaseUrl: process.env.CONTENT_BASE_URL,
    // Set by `npm run phone`, which serves the content beside Expo's development server.
    developmentContentPort: process.env.DEVELOPMENT_CONTENT_PORT,
    developmentContentId: process.env.DEVELOPMENT_CONTENT_ID,
  },
};

export default config;
