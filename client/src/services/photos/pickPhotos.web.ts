import { PHOTO_FORMATS } from "@yearbook/common/schemas/media";
import { pickFiles, type PickedFile } from "../files/pickFiles";

// Naming the two types makes Safari hand over HEIC as JPEG. The image picker cannot name them, and
// would drop a whole batch over one file that is no image.
const TYPES = Object.values(PHOTO_FORMATS).map(({ mediaType }) => mediaType);

/** A browser cannot hold its picker to the limit, so there may be more. */
export const pickPhotos = (limit: number): Promise<PickedFile[] | "denied"> =>
  pickFiles(TYPES, limit > 1);
