// Checks the phone apps as far as that goes without Xcode or the Android SDK: what prebuild writes,
// and that both bundles compile to Hermes bytecode. With --no-bundles it checks only the first.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { version } from "../package.json";

const SETTINGS = {
  APP_ID: "org.example.check",
  APP_SCHEME: "check",
  APPLE_TEAM_ID: "ABCDE12345",
  BUILD_NUMBER: "4711",
  EXPO_PUBLIC_API_URL: "https://yearbook.example",
};
const IOS = "ios/YearbookPlanner";
const ANDROID = "android/app/src/main";

/** What each generated file must hold, with the white space between tags left out. */
const WRITTEN: Record<string, (string | RegExp)[]> = {
  [`${IOS}/Info.plist`]: [
    // Built with Xcode 27, an app without it ends at launch.
    "<key>UIApplicationSceneManifest</key>",
    "<key>CFBundleVersion</key><string>4711</string>",
    `<key>CFBundleShortVersionString</key><string>${version}</string>`,
    "<key>NSPhotoLibraryUsageDescription</key><string>Choose photos",
    "<string>check</string>",
    /^(?!.*NS(Camera|Microphone|FaceID)UsageDescription)/s,
  ],
  [`${IOS}/Supporting/de.lproj/InfoPlist.strings`]: [/NSPhotoLibraryUsageDescription.*Fotos/],
  [`${IOS}/YearbookPlanner.entitlements`]: ["applinks:yearbook.example", "aps-environment"],
  [`${IOS}.xcodeproj/project.pbxproj`]: [
    /DEVELOPMENT_TEAM = "?ABCDE12345/,
    /PRODUCT_BUNDLE_IDENTIFIER = "?org\.example\.check/,
  ],
  "android/app/build.gradle": ["applicationId 'org.example.check'", "versionCode 4711"],
  "android/gradle.properties": ["hermesEnabled=true"],
  [`${ANDROID}/AndroidManifest.xml`]: [
    'android:allowBackup="false"',
    'android:autoVerify="true"',
    'android:host="yearbook.example" android:pathPrefix="/join/"',
    'android:host="yearbook.example" android:pathPrefix="/app/"',
    'default_notification_icon" android:resource="@drawable/notification_icon"',
    'CAMERA" tools:node="remove"',
    'RECORD_AUDIO" tools:node="remove"',
    'READ_EXTERNAL_STORAGE" tools:node="remove"',
  ],
  [`${ANDROID}/res/drawable-xxxhdpi/notification_icon.png`]: ["PNG"],
};

const HERMES_MAGIC = "c61fbc03c103191f";
const EXPO = createRequire(resolve("client/package.json")).resolve("expo/bin/cli");

function expo(cwd: string, ...args: string[]) {
  const quiet = { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1" };
  execFileSync(process.execPath, [EXPO, ...args], {
    cwd,
    env: { ...process.env, ...quiet, ...SETTINGS },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Works on a copy, because prebuild also rewrites package.json. */
function checkPrebuild(scratch: string) {
  const sources = ["app.config.ts", "package.json", "assets", "src"].map(
    (name) => `client/${name}`,
  );
  for (const path of ["package.json", ...sources]) {
    cpSync(path, join(scratch, path), { recursive: true });
  }
  for (const path of ["node_modules", "client/node_modules"].filter(existsSync)) {
    symlinkSync(resolve(path), join(scratch, path), "junction");
  }
  const project = join(scratch, "client");
  expo(project, "prebuild", "--no-install", "--platform", "all");

  for (const [file, parts] of Object.entries(WRITTEN)) {
    const text = readFileSync(join(project, file), "utf8").replace(/>\s+</g, "><");
    for (const part of parts) {
      const isThere = typeof part === "string" ? text.includes(part) : part.test(text);
      assert(isThere, `${file} does not match ${part}`);
    }
  }
  console.log("Prebuild writes both projects as expected.");
}

function checkBundle(platform: string) {
  const folder = `dist/${platform}`;
  expo("client", "export", "--platform", platform, "--output-dir", folder);
  const read = (file: string) => readFileSync(join("client", folder, file));
  const bundle = read(JSON.parse(String(read("metadata.json"))).fileMetadata[platform].bundle);
  assert.equal(bundle.toString("hex", 0, 8), HERMES_MAGIC, `${platform} is not Hermes bytecode`);
  assert(bundle.includes(SETTINGS.EXPO_PUBLIC_API_URL), `${platform} lacks the server's address`);
  console.log(`${platform}: ${(bundle.length / 1e6).toFixed(1)} MB of Hermes bytecode.`);
}

const scratch = mkdtempSync(join(tmpdir(), "yearbook-phones-"));
try {
  checkPrebuild(scratch);
} finally {
  rmSync(scratch, { recursive: true });
}
// One at a time: the exports share NativeWind's cache.
if (!process.argv.includes("--no-bundles")) ["ios", "android"].forEach(checkBundle);
