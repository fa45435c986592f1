import { fillPath } from "@yearbook/common/endpoints/endpoint";
import { getPhotoFile } from "@yearbook/common/endpoints/media";
import type { PhotoSize } from "@yearbook/common/schemas/media";
import { requestHeaders } from "../api/http";
import { SERVER_URL } from "../api/serverUrl";

/** The token goes in a header, never in the address. */
export const photoRequest = (id: string, size: PhotoSize) => ({
  uri: `${SERVER_URL}${fillPath(getPhotoFile.path, { id })}?size=${size}`,
  headers: requestHeaders(),
});
