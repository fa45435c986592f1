import type { ExpoConfig } from "expo/config";
import { version } from "../package.json";
import logo from "./src/components/icons/logo.json";
import palette from "./src/theme/palette.json";

const { APP_ID = "org.example.yearbookplanner", APP_SCHEME = "yearbookplanner" } = process.env;

/** Invitations and mailed links open in the app only when the server is reached over HTTPS. */
const serverUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = serverUrl?.startsWith("https:") ? [new URL(serverUrl).hostname] : [];

/** The stores want a higher number with each upload. Version 1.2.3 makes 1020300. */
const versionNumber = version.split(".").reduce((sum, part) => sum * 100 + parseInt(part), 0) * 100;
const buildNumber = Number(process.env.BUILD_NUMBER || versionNumber);
if (!Number.isInteger(buildNumber) || buildNumber < 1) {
  throw new Error("BUILD_NUMBER must be a whole number above 0.");
}

const PHOTO_PROMPT = {
  en: "Choose photos for your profile and your class's albums.",
  de: "Wähle Fotos für deinen Steckbrief und die Alben deines Jahrgangs aus.",
};

const config: ExpoConfig = {
  name: "Yearbook Planner",
  slug: "yearbook-planner",
  version,
  scheme: APP_SCHEME,
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  backgroundColor: palette.light.background,
  locales: {
    en: { ios: { NSPhotoLibraryUsageDescription: PHOTO_PROMPT.en } },
    de: { ios: { NSPhotoLibraryUsageDescription: PHOTO_PROMPT.de } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptiveIcon.png",
      monochromeImage: "./assets/adaptiveIcon.png",
      backgroundColor: logo.ground,
    },
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // Expo's template and libraries declare these; the system's pickers need none of them.
    blockedPermissions: [
      "CAMERA",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHosts.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: ["/join/", "/app/"].map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
    })),
  },
  plugins: [
    // Built with Xcode 27, an app without a scene manifest ends at launch.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    [
      "expo-splash-screen",
      {
        image: "./assets/roundedIcon.png",
        imageWidth: 120,
        backgroundColor: palette.light.background,
        dark: { backgroundColor: palette.dark.background },
      },
    ],
    ["expo-localization", { supportedLocales: ["en", "de"] }],
    [
      "expo-notifications",
      {
        defaultChannel: "notices",
        color: palette.light.buttonFill,
        icon: "./assets/notificationIcon.png",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        photosPermission: PHOTO_PROMPT.en,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
