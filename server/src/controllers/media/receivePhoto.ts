import { Refusal } from "@yearbook/common/refusals/refusal";
import { photoSizeSchema, type Photo } from "@yearbook/common/schemas/media";
import { preparePhoto } from "../../adapters/images";
import { newId } from "../../adapters/ids";
import { insertPhoto, photoByUploadKey, type PhotoRow } from "../../models/photos";
import type { MemberContext, Upload } from "../call";
import { keyOfSize, storeProvisionally } from "./storage";

interface UploadCall extends MemberContext {
  file: Upload;
  write<Result>(work: (call: MemberContext) => Promise<Result>): Promise<Result>;
}

interface Destination {
  albumId: string | null;
  /** Runs before the work, to refuse early, and again when the photo is saved. */
  requireRoom(context: MemberContext): Promise<void>;
  profileId?(context: MemberContext): Promise<string>;
}

/** Checks, prepares and saves an uploaded photo. A repeated upload gets the first one's photo. */
export async function receivePhoto(call: UploadCall, destination: Destination): Promise<Photo> {
  const { classId, userId, file } = call;
  const { albumId } = destination;

  async function earlierPhoto({ db }: MemberContext) {
    const photo = file.key ? await photoByUploadKey(db, userId, file.key) : undefined;
    if (photo && (photo.albumId !== albumId || photo.classId !== classId)) {
      throw new Refusal("idempotency_key_reused");
    }
    return photo;
  }

  async function saveNew(): Promise<PhotoRow> {
    await destination.requireRoom(call);
    // Taken first, so that photos keep the order in which they were sent.
    const id = newId();
    const storageKey = `${classId}/${id}`;
    const { keep, ...facts } = await file.use(async (bytes) => {
      const { sizes, ...picture } = await preparePhoto(bytes);
      const contents = photoSizeSchema.options.map(
        (size) => [keyOfSize(storageKey, size), sizes[size]] as const,
      );
      const keep = await storeProvisionally(call.services, contents);
      return { ...picture, byteSize: sizes.full.length, keep };
    });

    return call.write(async (context) => {
      const earlier = await earlierPhoto(context);
      if (earlier) return earlier;
      await destination.requireRoom(context);
      const profileId = (await destination.profileId?.(context)) ?? null;
      const sender = { uploaderId: userId, uploadKey: file.key ?? null };
      const photo = { id, classId, albumId, profileId, storageKey, ...sender, ...facts };
      await insertPhoto(context.db, photo);
      await keep(context);
      return photo;
    });
  }

  return { ...((await earlierPhoto(call)) ?? (await saveNew())), status: "ready" };
}
