import { albumsOf } from "../../models/albums";
import type { Exporter } from "../exporter";
import { authorLookup } from "../names";
import { addPhoto, photoLookup } from "../photos";

const COLUMNS = {
  en: ["Album", "File", "Uploaded by", "Width", "Height"],
  de: ["Album", "Datei", "Hochgeladen von", "Breite", "Höhe"],
};

export const exportAlbums: Exporter = async ({ db, classId, language, folder }) => {
  const nameOf = await authorLookup(db, classId, language);
  const photosOf = await photoLookup(db, classId, "albumId");
  const rows = (await albumsOf(db, classId)).reverse().flatMap(({ id, name }) => {
    const albumFolder = folder.addFolder(name);
    // Newest first, so that each has the number that the app shows.
    return photosOf(id)
      .reverse()
      .map((photo, index, { length }) => [
        name,
        addPhoto(albumFolder, photo, index, length),
        nameOf(photo.uploaderId),
        photo.width,
        photo.height,
      ]);
  });
  return { columns: COLUMNS[language], rows };
};
