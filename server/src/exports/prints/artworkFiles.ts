import type { Folder } from "../folder";
import type { DrawnJob } from "../printer/job";
import { writeArtworkPdf } from "../writers/pdf/outlines";
import { writeSvg } from "../writers/svg";
import { ARTWORK_FOLDER, designsOf } from "./designs";

export async function addArtwork(root: Folder, job: DrawnJob): Promise<void> {
  const folder = root.addFolder(ARTWORK_FOLDER);
  for (const { drawn, uploads } of designsOf(job)) {
    if (drawn) {
      folder.addFile(
        drawn.pdf,
        await writeArtworkPdf(drawn.artwork, drawn.pdf, job.list.createdAt),
      );
      folder.addFile(drawn.svg, writeSvg(drawn.artwork));
    }
    for (const { name, file } of uploads)
      folder.addFile(name, { storageKey: file.storageKey, bytes: file.byteSize });
  }
}
