import { blockMember, listBlocks, unblockMember } from "@yearbook/common/endpoints/blocks";
import { getChanges } from "@yearbook/common/endpoints/changes";
import { createExport } from "@yearbook/common/endpoints/exports";
import * as forum from "@yearbook/common/endpoints/forum";
import { listIdeas } from "@yearbook/common/endpoints/ideas";
import * as media from "@yearbook/common/endpoints/media";
import * as profiles from "@yearbook/common/endpoints/profiles";
import { listQuotes } from "@yearbook/common/endpoints/quotes";
import { createReport, listReports } from "@yearbook/common/endpoints/reports";
import { getYearbookProgress } from "@yearbook/common/endpoints/yearbook";
import { strFromU8, unzipSync } from "fflate";
import { expect, test } from "vitest";
import { classWithProfiles, contribute } from "../contributions";
import { startWorld } from "../world";

const world = await startWorld();
const { organiser, lena, ben, classId } = await classWithProfiles(world, "Blocks");
const ids = await contribute(ben, lena);
const ofBen = { params: { userId: ben.userId } };

/** How much of each list and count is Ben's. */
async function seenBy(reader) {
  const read = (endpoint, id?) => reader.call(endpoint, { params: { id } });
  const items = async (endpoint, id?) => (await read(endpoint, id)).items;
  const entry = async (endpoint, id) => (await items(endpoint)).find((each) => each.id === id);
  const counts = await read(getYearbookProgress);
  return {
    threads: (await items(forum.listThreads)).length - 1,
    postCount: (await entry(forum.listThreads, ids.hostThread)).postCount,
    postCountInThread: (await read(forum.getThread, ids.hostThread)).postCount,
    posts: (await items(forum.listPosts, ids.hostThread)).length,
    quotes: (await items(listQuotes)).length,
    texts: (await items(media.listTexts)).length,
    ideas: (await items(listIdeas)).length,
    albums: (await items(media.listAlbums)).length - 1,
    photoCount: (await entry(media.listAlbums, ids.hostAlbum)).photoCount,
    cover: Number((await entry(media.listAlbums, ids.hostAlbum)).coverPhotoId === ids.photo),
    photos: (await read(media.getAlbum, ids.hostAlbum)).photos.length,
    profiles: (await items(profiles.listProfiles)).length - 1,
    commentCount: (await entry(profiles.listProfiles, ids.hostProfile)).commentCount,
    comments: (await items(profiles.listComments, ids.hostProfile)).length,
    quotesTile: counts.quotes,
    textsTile: counts.texts,
    albumsTile: counts.albums.count - 1,
    photosTile: counts.albums.photos,
    profilesTile: counts.profiles.submitted - 1,
  };
}

async function expectEach(reader, count) {
  const seen = await seenBy(reader);
  expect(seen).toEqual(Object.fromEntries(Object.keys(seen).map((name) => [name, count])));
}

test("a block empties every list and count for the blocker alone, until it is lifted", async () => {
  const stamps = () =>
    Promise.all([lena, ben].map((one) => one.call(getChanges, { query: { classId } })));
  const before = await stamps();
  await lena.call(blockMember, ofBen);
  await lena.call(blockMember, ofBen);
  const after = await stamps();
  expect(after[0]).not.toEqual(before[0]);
  expect(after[1]).toEqual(before[1]);
  expect((await lena.call(listBlocks)).items).toEqual([{ userId: ben.userId, name: "Ben Roth" }]);
  await expectEach(lena, 0);
  for (const other of [ben, organiser]) await expectEach(other, 1);

  const album = { params: { id: ids.hostAlbum } };
  expect((await lena.refusal(media.deleteAlbum, album)).code).toBe("album_has_others_photos");
  await lena.call(unblockMember, ofBen);
  await expectEach(lena, 1);
});

test("an organiser's block leaves reports and exports whole", async () => {
  await organiser.call(blockMember, ofBen);
  await lena.call(createReport, { body: { kind: "quote", subjectId: ids.quote } });
  expect((await organiser.call(listReports)).items[0].text).toContain("A quote");
  const kinds = ["quotes", "texts", "comments", "profiles", "albums"] as const;
  const files = unzipSync(await organiser.download(createExport, { body: { kinds: [...kinds] } }));
  for (const kind of kinds) expect(strFromU8(files[`${kind}.csv`]), kind).toMatch(/Roth|A quote/);
});

test("only another member of the class can be blocked", async () => {
  const stranger = await world.people.signIn();
  const codeOf = async ({ userId }) =>
    (await lena.refusal(blockMember, { params: { userId } })).code;
  expect(await codeOf(lena)).toBe("about_oneself");
  expect(await codeOf(stranger)).toBe("not_found");
});

test("a profile's owner can remove a comment, also one that their block hides", async () => {
  const hiddenFrom = async (reader) =>
    (await reader.call(profiles.listComments, { params: { id: ids.hostProfile } })).hiddenIds;
  await lena.call(blockMember, ofBen);
  expect(await hiddenFrom(lena)).toEqual([ids.comment]);
  expect(await hiddenFrom(organiser)).toEqual([]);
  await lena.call(profiles.deleteComment, { params: { id: ids.comment } });
  expect(await hiddenFrom(lena)).toEqual([]);
});
