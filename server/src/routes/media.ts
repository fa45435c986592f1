import * as api from "@yearbook/common/endpoints/media";
import * as albums from "../controllers/media/albums";
import * as documents from "../controllers/media/documents";
import * as photos from "../controllers/media/photos";
import * as texts from "../controllers/media/texts";
import { route, slowRoute, type Feature } from "./route";

export const mediaFeature: Feature = {
  routes: [
    route(api.listAlbums, albums.listAlbums),
    route(api.createAlbum, albums.createAlbum),
    route(api.getAlbum, albums.getAlbum, { record: "albums" }),
    route(api.renameAlbum, albums.renameAlbum, { record: "albums" }),
    route(api.deleteAlbum, albums.deleteAlbum, { record: "albums" }),
    slowRoute(api.uploadPhoto, albums.uploadPhoto, { record: "albums", recordField: "albumId" }),
    route(api.getPhoto, photos.getPhoto, { record: "photos" }),
    slowRoute(api.getPhotoFile, photos.getPhotoFile, { record: "photos" }),
    route(api.deletePhoto, photos.deletePhoto, { record: "photos", tells: photos.photoAudience }),
    slowRoute(api.uploadDocument, documents.uploadDocument, {
      reread: documents.rereadDocument,
      tells: "nobody",
    }),
    slowRoute(api.getDocumentFile, documents.getDocumentFile, { record: "files" }),
    route(api.listTexts, texts.listTexts),
    route(api.createText, texts.createText),
    route(api.getText, texts.getText, { record: "texts" }),
    route(api.updateText, texts.updateText, { record: "texts" }),
    route(api.deleteText, texts.deleteText, { record: "texts" }),
  ],
  timers: { [documents.UNUSED_TIMER]: documents.eraseIfUnused },
  timersTell: { [documents.UNUSED_TIMER]: "nobody" },
};
