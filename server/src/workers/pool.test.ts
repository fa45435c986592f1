import { WORKER_LIMITS } from "@yearbook/common/limits/workers";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { expect, test } from "vitest";
import { withWorker } from "./pool";

const csvOf = (owner: string) =>
  withWorker(owner, (run) => run("writeCsv", { columns: ["a"], rows: [[owner]] }, "en"));

test("a task takes and gives Buffers, and its refusal arrives as one", async () => {
  const bytes = await csvOf("Ä");
  expect(bytes.toString()).toBe("\ufeffa\r\nÄ\r\n");
  const read = withWorker("a", (run) => run("examineImport", bytes, [], "en"));
  await expect(read).rejects.toBeInstanceOf(Refusal);
  await expect(read).rejects.toMatchObject({ code: "import_no_header", details: { rows: 30 } });
});

test("one class holds one thread and a short queue, while another is served", async () => {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const held = Array.from({ length: WORKER_LIMITS.requestsPerClass }, () =>
    withWorker("busy", () => released),
  );
  await expect(csvOf("busy")).rejects.toMatchObject({ status: 429, code: "files_busy" });
  expect((await csvOf("other")).toString()).toContain("other");
  release();
  await Promise.all(held);
  expect((await csvOf("busy")).toString()).toContain("busy");
});

test("a task that outgrows its thread's memory is refused, and the next one runs", async () => {
  const rows = Array(1_000_000).fill(Array(20).fill("cell"));
  const huge = withWorker("a", (run) =>
    run("writeXlsx", [{ name: "A", rows: rows.map((cells) => ({ cells })) }], "en"),
  );
  await expect(huge).rejects.toMatchObject({ code: "file_too_demanding" });
  expect((await csvOf("a")).toString()).toContain("a");
});
