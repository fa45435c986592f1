import { defineConfig } from "vitest/config";

// Loading the server anew for each file would take longer than most files' tests.
const shared = {
  setupFiles: ["common/test/seed.ts"],
  testTimeout: 300_000,
  hookTimeout: 120_000,
  isolate: false,
};
const API_TESTS = "server/test/api/**/*.test.ts";
/** These lower limits with mocks, which need modules of their own and reach no other process. */
const MOCKING = ["server/test/api/{growth,room}.test.ts"];

const onDatabase = (name: string, env = {}) => [
  {
    test: {
      ...shared,
      name,
      env,
      include: [API_TESTS, "server/test/{generated,releases}/*.test.ts"],
      exclude: MOCKING,
    },
  },
  { test: { ...shared, name: `${name}-mocked`, env, include: MOCKING, isolate: true } },
];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...shared,
          name: "unit",
          include: [
            "{common,server}/src/**/*.test.ts",
            "scripts/*.test.ts",
            "server/test/mottos/*.test.ts",
          ],
        },
      },
      ...onDatabase("sqlite"),
      ...onDatabase("postgres", { ON_POSTGRES: "1" }),
      { test: { ...shared, name: "process", include: ["server/test/process/**/*.test.ts"] } },
      {
        test: {
          ...shared,
          name: "cluster",
          include: [API_TESTS, "server/test/cluster/*.test.ts"],
          exclude: MOCKING,
          env: { ON_POSTGRES: "1", ON_CLUSTER: "1" },
          globalSetup: "server/test/cluster/tools/setUp.ts",
        },
      },
    ],
  },
});
