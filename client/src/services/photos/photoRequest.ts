import { fillPath } from "@yearbook/common/endpoints/endpoint";
import { getPhotoFile } from "@yearbook/common/endpoints/media";
import { getPrintPreviewPicture } from "@yearbook/common/endpoints/prints";
import { getReportedPhoto } from "@yearbook/common/endpoints/reports";
import type { PhotoSize } from "@yearbook/common/schemas/media";
import { requestHeaders } from "../api/http";
import { SERVER_URL } from "../api/serverUrl";

const OTHER_PICTURES = { print: getPrintPreviewPicture, reported: getReportedPhoto };

/** A photo in one of its sizes, a print's picture, or a reported photo for the operator. */
export type PhotoKind = PhotoSize | keyof typeof OTHER_PICTURES;

const pathOf = (id: string, kind: PhotoKind) =>
  kind === "print" || kind === "reported"
    ? fillPath(OTHER_PICTURES[kind].path, { id })
    : `${fillPath(getPhotoFile.path, { id })}?size=${kind}`;

/** The token goes in a header, never in the address. */
export const photoRequest = (id: string, kind: PhotoKind) => ({
  uri: `${SERVER_URL}${pathOf(id, kind)}`,
  headers: requestHeaders(),
});
