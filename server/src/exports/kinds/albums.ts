import { albumsOf } from "../../models/albums";
import { nameLookup } from "../../models/members";
import type { Exporter } from "../exporter";
import { addPhoto, photoLookup } from "../photos";

const COLUMNS = {
  en: ["Album", "File", "Uploaded by", "Width", "Height"],
  de: ["Album", "Datei", "Hochgeladen von", "Breite", "Höhe"],
};

export const exportAlbums: Exporter = async ({ db, classId, language, folder }) => {
  const nameOf = await nameLookup(db, classId);
  const photosOf = await photoLookup(db, classId, "albumId");
  const rows = (await albumsOf(db, classId)).reverse().flatMap(({ id, name }) => {
    const albumFolder = folder.addFolder(name);
    return photosOf(id).map((photo, index, { length }) => [
      name,
      addPhoto(albumFolder, photo, index, length),
      nameOf(photo.uploaderId),
      photo.width,
      photo.height,
    ]);
  });
  return { columns: COLUMNS[language], rows };
};
