import { defineConfig } from "vitest/config";

const shared = { setupFiles: ["common/test/seed.ts"], testTimeout: 120_000, hookTimeout: 120_000 };
const API_TESTS = "server/test/api/**/*.test.ts";
const ON_EACH_DATABASE = [API_TESTS, "server/test/{generated,releases}/*.test.ts"];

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
      { test: { ...shared, name: "sqlite", include: ON_EACH_DATABASE } },
      {
        test: { ...shared, name: "postgres", include: ON_EACH_DATABASE, env: { ON_POSTGRES: "1" } },
      },
      { test: { ...shared, name: "process", include: ["server/test/process/**/*.test.ts"] } },
      {
        test: {
          ...shared,
          name: "cluster",
          include: [API_TESTS, "server/test/cluster/*.test.ts"],
          // It lowers limits with mocks, which do not reach other processes.
          exclude: ["server/test/api/room.test.ts"],
          env: { ON_POSTGRES: "1", ON_CLUSTER: "1" },
          globalSetup: "server/test/cluster/tools/setUp.ts",
        },
      },
    ],
  },
});
