import type * as api from "@yearbook/common/endpoints/media";
import { PHOTO_FORMATS, type PhotoSize } from "@yearbook/common/schemas/media";
import { photoById, type PhotoRow } from "../../models/photos";
import { found, requireAuthorOrOrganiser } from "../call";
import type { Call, Context, Controller, MemberContext } from "../call";
import { profileAudience, visibleProfile } from "../profiles/visibility";
import { erasePhoto, keyOfSize } from "./storage";

export async function visiblePhoto(context: MemberContext, id: string) {
  const photo = found((await photoById(context.db, { id }))[0]);
  if (photo.profileId) await visibleProfile(context, photo.profileId);
  return photo;
}

export const getPhoto: Controller<typeof api.getPhoto> = async (call) => ({
  ...(await visiblePhoto(call, call.params.id)),
  status: "ready",
});

export async function photoDownload({ services }: Context, photo: PhotoRow, size: PhotoSize) {
  const { mediaType, extension } = PHOTO_FORMATS[size === "full" ? photo.format : "jpeg"];
  return {
    fileName: `${photo.id}.${extension}`,
    body: await services.files.open(keyOfSize(photo.storageKey, size)),
    size: size === "full" ? photo.byteSize : undefined,
    contentType: mediaType,
    inline: true,
  };
}

export const getPhotoFile: Controller<typeof api.getPhotoFile> = async (call) =>
  photoDownload(call, await visiblePhoto(call, call.params.id), call.query.size);

export const deletePhoto: Controller<typeof api.deletePhoto> = async (call) => {
  const { id, uploaderId } = await visiblePhoto(call, call.params.id);
  requireAuthorOrOrganiser(call, uploaderId);
  await erasePhoto(call, id);
};

export async function photoAudience(call: Call<typeof api.deletePhoto>) {
  const [photo] = await photoById(call.db, call.params);
  if (!photo) return "writer";
  return photo.profileId ? profileAudience(call, { id: photo.profileId }) : "class";
}
