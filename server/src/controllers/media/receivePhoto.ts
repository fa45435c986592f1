import { photoSizeSchema, type Photo } from "@yearbook/common/schemas/media";
import { prepareImage } from "../../adapters/images/prepare";
import { newId } from "../../adapters/ids";
import { insertPhoto } from "../../models/photos";
import type { MemberContext, Upload } from "../call";
import { requireRoomToStore } from "../room";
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

/** Checks, prepares and saves an uploaded photo. */
export async function receivePhoto(call: UploadCall, destination: Destination): Promise<Photo> {
  const { classId, userId: uploaderId, file } = call;
  const { albumId } = destination;
  await destination.requireRoom(call);
  await requireRoomToStore(call);
  // Taken first, so that photos keep the order in which they were sent.
  const id = newId();
  const storageKey = `${classId}/${id}`;
  const { keep, ...facts } = await file.use(async (bytes) => {
    const { sizes, ...picture } = await prepareImage(bytes, "photo");
    const contents = photoSizeSchema.options.map(
      (size) => [keyOfSize(storageKey, size), sizes[size]] as const,
    );
    const keep = await storeProvisionally(call.services, contents);
    return { ...picture, byteSize: sizes.full.length, keep };
  });

  return call.write(async (context) => {
    await destination.requireRoom(context);
    await requireRoomToStore(context, facts.byteSize);
    const profileId = (await destination.profileId?.(context)) ?? null;
    const photo = { id, classId, albumId, profileId, storageKey, uploaderId, ...facts };
    await insertPhoto(context.db, photo);
    await keep(context);
    return { ...photo, status: "ready" };
  });
}
