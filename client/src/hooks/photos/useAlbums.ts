import * as api from "@yearbook/common/endpoints/media";
import { refreshAfterWrite } from "../../services/storage/queryClient";
import { ReplyCache } from "../../services/storage/replyCache";
import { upload } from "../../services/files/upload";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { usePhotoUploads } from "./usePhotoUploads";
import { useMe } from "../account/useSession";

export const useAlbums = () => useApiQuery(api.listAlbums, {});

export const useAlbum = (id: string) => useApiQuery(api.getAlbum, { params: { id } });

export const useCreateAlbum = () =>
  useApiMutation(api.createAlbum, {
    onSuccess: (album, cache) =>
      cache.set(api.getAlbum, { params: { id: album.id } }, { ...album, photos: [] }),
  });

export const useRenameAlbum = () => useApiMutation(api.renameAlbum);

export const useDeleteAlbum = () => useApiMutation(api.deleteAlbum);

export function useAlbumUploads(albumId: string) {
  const uploaderName = useMe().displayName;
  return usePhotoUploads(albumId, async (file, options) => {
    const photo = await upload(api.uploadPhoto, file, { ...options, body: { albumId } });
    new ReplyCache().update(
      api.getAlbum,
      (album) => {
        const others = album.photos.filter(({ id }) => id !== photo.id);
        const photos = [{ ...photo, uploaderName }, ...others];
        // Ids rise with time, and the newest comes first.
        return { ...album, photos: photos.sort((a, b) => (a.id < b.id ? 1 : -1)) };
      },
      { params: { id: albumId } },
    );
    void refreshAfterWrite();
    return photo;
  });
}
