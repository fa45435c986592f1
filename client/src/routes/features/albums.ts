import type { StackScreens } from "../stackScreen";

export type AlbumsParams = {
  Albums: undefined;
  Album: { id: string };
  AlbumPhoto: { albumId: string; id: string };
};

export const albumsScreens: StackScreens<AlbumsParams> = {
  Albums: {
    path: "/app/albums",
    title: { en: "Albums", de: "Alben" },
    access: "member",
    load: () => import("../../screens/albums/AlbumsScreen"),
  },
  Album: {
    path: "/app/albums/:id",
    title: { en: "Album", de: "Album" },
    access: "member",
    load: () => import("../../screens/albums/AlbumScreen"),
  },
  AlbumPhoto: {
    path: "/app/albums/:albumId/photos/:id",
    title: { en: "Photo", de: "Foto" },
    access: "member",
    load: () => import("../../screens/albums/AlbumPhotoScreen"),
  },
};
