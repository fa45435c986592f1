import { fillPath } from "@yearbook/common/endpoints/endpoint";
import { getPhotoFile } from "@yearbook/common/endpoints/media";
import { getPrintPreviewPicture } from "@yearbook/common/endpoints/prints";
import type { PhotoSize } from "@yearbook/common/schemas/media";
import { requestHeaders } from "../api/http";
import { SERVER_URL } from "../api/serverUrl";

/** A photo in one of its sizes, or a print's picture. */
export type PhotoKind = PhotoSize | "print";

const pathOf = (id: string, kind: PhotoKind) =>
  kind === "print"
    ? fillPath(getPrintPreviewPicture.path, { id })
    : `${fillPath(getPhotoFile.path, { id })}?size=${kind}`;

/** The token goes in a header, never in the address. */
export const photoRequest = (id: string, kind: PhotoKind) => ({
  uri: `${SERVER_URL}${pathOf(id, kind)}`,
  headers: requestHeaders(),
});
