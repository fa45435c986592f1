export const MEDIA_LIMITS = {
  photoBytes: 15 * 2 ** 20,
  /** A PNG pixel can take eight bytes of memory, a JPEG pixel four. */
  megapixels: { jpeg: 70, png: 35 },
  /**
   * The memory that reading one photo may take. A camera's 64 megapixels stay below it. A progressive JPEG
   * does from 33 megapixels if it is held sideways or has full colour resolution, and from 22 if both.
   */
  photoMemoryBytes: 192 * 2 ** 20,
  /** Photos that take more memory than this are read one at a time, each in a process of its own. */
  largePhotoMemoryBytes: 72 * 2 ** 20,
  photoSidePixels: 20_000,
  /** How many photos the app takes from one pick. Each is a request of its own. */
  photosPerBatch: 50,
  /** Files that are arriving, waiting or being worked on, counted by each process. The app sends three. */
  uploadsAtOncePerPerson: 60,
  uploadsAtOncePerProcess: 1000,
  /**
   * Photos and documents of one class, and of one person in all their classes, unless the operator
   * sets `CLASS_STORAGE_GB`. Previews come on top.
   */
  classStorageGigabytes: 10,
  photosPerAlbum: 2000,
  albumPhotosPerClass: 10_000,
  albumsPerClass: 200,
  albumNameLength: 80,
  documentBytes: 20 * 2 ** 20,
  documentNameLength: 120,
  /** A document that no text has taken up by then is deleted. */
  unusedDocumentHours: 24,
  unusedDocumentsPerPerson: 20,
  textsPerClass: 2000,
  textTitleLength: 120,
  textBodyLength: 20_000,
} as const;
