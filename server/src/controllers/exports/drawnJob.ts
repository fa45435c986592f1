import { buffer } from "node:stream/consumers";
import type { Drawing } from "@yearbook/common/schemas/prints";
import type { DrawnJob, PrintJob } from "../../exports/printer/job";
import { drawWith } from "../../workers/drawings";
import type { RunTask } from "../../workers/pool";
import type { Services } from "../call";
import { keyOfSize } from "../media/storage";
import { requireDrawn } from "../prints/check";

/** Draws the snapshot's prints. Most were drawn for a screen already. */
export async function drawJob(run: RunTask, job: PrintJob): Promise<DrawnJob> {
  const drawings = new Map<string, Drawing>();
  for (const print of job.prints) drawings.set(print.drawingKey, await drawWith(run, print));
  return { ...job, drawings };
}

/** For the proof, by the picture's id. */
async function previewsOf({ files }: Services, { prints }: PrintJob) {
  const previews = new Map<string, Buffer>();
  for (const { picture } of prints) {
    if (!picture || previews.has(picture.id)) continue;
    // It may have been deleted since the snapshot. The ZIP then lists the picture as missing.
    const stored = await files
      .open(keyOfSize(picture.storageKey, "preview"))
      .catch(() => undefined);
    if (stored) previews.set(picture.id, await buffer(stored));
  }
  return previews;
}

/** The orders can be exported without some of their artwork, but a shop's ZIP must be whole. */
export async function printerEntries(
  services: Services,
  run: RunTask,
  job: PrintJob,
  forShop: boolean,
) {
  const drawn = await drawJob(run, job);
  if (forShop) requireDrawn(drawn.drawings.values());
  return run(forShop ? "printerPack" : "printerFiles", drawn, await previewsOf(services, job));
}
