import * as api from "@yearbook/common/endpoints/media";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { usePhotoUploads } from "./usePhotoUploads";

export const useAlbums = () => useApiQuery(api.listAlbums, {});

export const useAlbum = (id: string) => useApiQuery(api.getAlbum, { params: { id } });

export const useCreateAlbum = () =>
  useApiMutation(api.createAlbum, {
    onSuccess: (album, cache) =>
      cache.set(api.getAlbum, { params: { id: album.id } }, { ...album, photos: [] }),
  });

export const useRenameAlbum = () => useApiMutation(api.renameAlbum);

export const useDeleteAlbum = () => useApiMutation(api.deleteAlbum);

export function useAlbumUploads(
  id: string,
  { data, dataUpdatedAt, error }: ReturnType<typeof useAlbum>,
) {
  const photoIds = data?.photos.map((photo) => photo.id) ?? [];
  return usePhotoUploads(
    api.uploadPhoto,
    { body: { albumId: id } },
    { id, photoIds, dataUpdatedAt, error },
  );
}
