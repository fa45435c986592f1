import { createPost, createThread } from "@yearbook/common/endpoints/forum";
import { addIdea } from "@yearbook/common/endpoints/ideas";
import * as media from "@yearbook/common/endpoints/media";
import * as profiles from "@yearbook/common/endpoints/profiles";
import { createQuote } from "@yearbook/common/endpoints/quotes";
import type { Caller } from "../src/standIn/caller";
import { somePhoto } from "./pictures";
import type { World } from "./world";

export async function classWithProfiles({ people }: Pick<World, "people">, school: string) {
  const { students, ...founded } = await people.newClass(["Lena Müller", "Ben Roth"], { school });
  const fields = [{ key: "nick", label: "Nickname", type: "short" as const }];
  await founded.organiser.call(profiles.setTemplate, { body: { fields, photoSlots: 3 } });
  return { ...founded, lena: students[0], ben: students[1] };
}

async function submitProfile(owner: Caller) {
  const body = { answers: { nick: "Nick" }, status: "submitted" as const };
  const portrait = await owner.call(profiles.uploadProfilePhoto, { file: await somePhoto() });
  const { id } = await owner.call(profiles.saveMyProfile, { body });
  return { profile: id!, portrait: portrait.id };
}

/** One of each kind by `author`. The post, comment and photo go into the host's own places. */
export async function contribute(author: Caller, host: Caller) {
  const idOf = async (caller: Caller, endpoint: any, body: object, more = {}): Promise<string> =>
    ((await caller.call(endpoint, { body, ...more } as any)) as any).id;
  const hostThread = await idOf(host, createThread, { title: "The host's thread" });
  const hostAlbum = await idOf(host, media.createAlbum, { name: "The host's album" });
  const hostProfile = (await submitProfile(host)).profile;
  const page = { name: "page.txt", bytes: Buffer.from("Hello") };
  const file = await idOf(author, media.uploadDocument, {}, { file: page });
  const under = (id: string) => ({ params: { id } });
  return {
    hostThread,
    hostAlbum,
    hostProfile,
    file,
    ...(await submitProfile(author)),
    thread: await idOf(author, createThread, { title: "A thread" }),
    post: await idOf(author, createPost, { body: "A post" }, under(hostThread)),
    comment: await idOf(author, profiles.createComment, { text: "A comment" }, under(hostProfile)),
    quote: await idOf(author, createQuote, { text: "A quote", speaker: "Mr Kunz" }),
    text: await idOf(author, media.createText, { title: "A text", kind: "ownPage", fileId: file }),
    album: await idOf(author, media.createAlbum, { name: "An album" }),
    photo: await idOf(
      author,
      media.uploadPhoto,
      { albumId: hostAlbum },
      { file: await somePhoto() },
    ),
    idea: await idOf(author, addIdea, { text: "An idea" }),
  };
}
