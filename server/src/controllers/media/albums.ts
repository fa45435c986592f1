import type * as api from "@yearbook/common/endpoints/media";
import { MEDIA_LIMITS } from "@yearbook/common/limits/media";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { sumOf } from "@yearbook/common/rules/arrays";
import { newId } from "../../adapters/ids";
import { albumById, albumsOf, insertAlbum, setAlbumName } from "../../models/albums";
import { nameLookup } from "../../models/members";
import { photosIn } from "../../models/photos";
import { found, requireAuthorOrOrganiser } from "../call";
import type { Controller, MemberContext, SlowController } from "../call";
import { deleteInSteps } from "../deletions/inSteps";
import { receivePhoto } from "./receivePhoto";

export const listAlbums: Controller<typeof api.listAlbums> = async (call) => ({
  items: await albumsOf(call.db, call.classId, call),
});

export const createAlbum: Controller<typeof api.createAlbum> = async (call) => {
  const { db, classId } = call;
  const limit = MEDIA_LIMITS.albumsPerClass;
  if ((await albumsOf(db, classId)).length >= limit)
    throw new Refusal("too_many_albums", { limit });
  const album = { id: newId(), classId, name: call.body.name, createdBy: call.userId };
  await insertAlbum(db, album);
  return { ...album, photoCount: 0, coverPhotoId: null };
};

export const getAlbum: Controller<typeof api.getAlbum> = async (call) => {
  const { db, classId, params } = call;
  const album = found(await albumById(db, params.id, call));
  const nameOf = await nameLookup(db, classId);
  const photos = (await photosIn(db, { albumId: album.id }, call))
    .map((photo) => ({ ...photo, uploaderName: nameOf(photo.uploaderId) }))
    .reverse();
  return { ...album, photos };
};

export const renameAlbum: Controller<typeof api.renameAlbum> = async (call) => {
  const album = found(await albumById(call.db, call.params.id, call));
  requireAuthorOrOrganiser(call, album.createdBy);
  await setAlbumName(call.db, album.id, call.body.name);
  return { ...album, name: call.body.name };
};

export const deleteAlbum: Controller<typeof api.deleteAlbum> = async (call) => {
  const { db, userId } = call;
  const { id: albumId, createdBy, photoCount } = found(await albumById(db, call.params.id));
  requireAuthorOrOrganiser(call, createdBy);
  const own = await photosIn(db, { albumId, uploaderId: userId });
  if (call.role !== "organiser" && own.length < photoCount) {
    throw new Refusal("album_has_others_photos");
  }
  await deleteInSteps(call, "album", albumId);
};

async function requireRoomIn({ db, classId }: MemberContext, albumId: string): Promise<void> {
  const { photosPerAlbum, albumPhotosPerClass } = MEDIA_LIMITS;
  const albums = await albumsOf(db, classId);
  if (found(albums.find(({ id }) => id === albumId)).photoCount >= photosPerAlbum) {
    throw new Refusal("album_full", { limit: photosPerAlbum });
  }
  if (sumOf(albums, ({ photoCount }) => photoCount) >= albumPhotosPerClass) {
    throw new Refusal("too_many_photos", { limit: albumPhotosPerClass });
  }
}

export const uploadPhoto: SlowController<typeof api.uploadPhoto> = (call) => {
  const { albumId } = call.body;
  return receivePhoto(call, { albumId, requireRoom: (context) => requireRoomIn(context, albumId) });
};
