import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**"];
const folders = (...names) => names.map((name) => `**/${name}/*`);

/** Imports run one way; see docs/architecture.md. A later entry replaces an earlier one. */
const forbid = (files, group, message, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          { group: folders("standIn"), message: "Only tests and the demo use the stand-in." },
          ...(group.length ? [{ group, message, allowTypeImports: true }] : []),
        ],
      },
    ],
  },
});

export default defineConfig(
  {
    ignores: ["**/dist/", "data/", "**/.expo/", "client/ios/", "client/android/", "test-results/"],
  },
  js.configs.recommended,
  tseslint.configs.recommended,
  { files: ["**/*.{js,cjs,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["client/**/*.js", "**/*.cjs"],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["client/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      "@typescript-eslint/no-explicit-any": "off",
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  forbid(["{server,client}/src/**"], [], "", ["server/src/standIn/**"]),
  forbid(["common/src/**"], ["node:*", "@yearbook/*"], "common does no I/O and imports no side."),
  forbid(
    ["server/src/routes/**"],
    folders("models", "views", "adapters"),
    "Routes call controllers.",
  ),
  forbid(["server/src/controllers/**"], [...folders("routes"), "kysely"], "SQL lives in models."),
  forbid(
    ["server/src/{models,views,exports,imports,adapters}/**"],
    folders("routes", "controllers", "middleware", "jobs"),
    "Controllers call this layer, not the other way round.",
  ),
  // routes → screens → components → hooks → services
  forbid(
    ["client/src/screens/**"],
    [...folders("routes", "provider", "services"), "axios"],
    "Screens use components and hooks.",
  ),
  forbid(
    ["client/src/components/**"],
    [...folders("routes", "provider", "screens", "services"), "axios", "@tanstack/*"],
    "Components use hooks, and never fetch.",
  ),
  forbid(
    ["client/src/hooks/**"],
    folders("routes", "provider", "screens", "components"),
    "Hooks use services, and draw nothing.",
  ),
  forbid(
    ["client/src/services/**"],
    folders("routes", "provider", "screens", "components", "hooks"),
    "Hooks use services, not the other way round.",
  ),
  forbid(
    ["client/src/{theme,translations}/**"],
    folders("routes", "provider", "screens", "components", "hooks"),
    "Every layer uses the theme and the texts.",
  ),
);
