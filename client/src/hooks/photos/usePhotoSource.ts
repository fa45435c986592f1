import { photoRequest, type PhotoKind } from "../../services/photos/photoRequest";

export interface PhotoSource {
  uri: string;
  headers?: Record<string, string>;
}

/** What a `Picture` needs to show a stored photo. Undefined while there is nothing to show. */
export const usePhotoSource = (id: string, size: PhotoKind): PhotoSource | undefined =>
  photoRequest(id, size);
