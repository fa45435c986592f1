import { removeMember } from "@yearbook/common/endpoints/classes";
import { createExport } from "@yearbook/common/endpoints/exports";
import { createAlbum, createText, uploadPhoto } from "@yearbook/common/endpoints/media";
import { createPoll } from "@yearbook/common/endpoints/polls";
import {
  saveMyProfile,
  setTemplate,
  uploadProfilePhoto,
} from "@yearbook/common/endpoints/profiles";
import { createQuote, likeQuote } from "@yearbook/common/endpoints/quotes";
import { createSponsor } from "@yearbook/common/endpoints/sponsors";
import { getYearbookProgress } from "@yearbook/common/endpoints/yearbook";
import { HOUR } from "@yearbook/common/rules/durations";
import { unzipSync } from "fflate";
import { expect, test } from "vitest";
import { somePhoto } from "../pictures";
import { openPoll } from "../polls";
import { startWorld } from "../world";

const world = await startWorld();

test("the tiles count this class's work, as each person may see it", async () => {
  const { organiser, students } = await world.people.newClass([
    "Mia Klein",
    "Tom Lang",
    "Rita Weg",
  ]);
  const [mia, tom, rita] = students;
  const fields = [{ key: "motto", label: "Motto", type: "short" as const, required: false }];
  await organiser.call(setTemplate, { body: { fields, photoSlots: 1 } });
  for (const who of [mia, rita]) await who.call(saveMyProfile, { body: { status: "submitted" } });
  await tom.call(uploadProfilePhoto, { file: await somePhoto() });
  await organiser.call(removeMember, { params: { userId: rita.userId } });
  await organiser.call(createPoll, { body: { title: "Draft", questions: [{ text: "Who?" }] } });
  await (await openPoll(organiser)).vote(mia, tom);
  await (await openPoll(organiser, world.in(HOUR))).vote(mia, tom);
  await world.advance(2 * HOUR);
  await mia.call(createQuote, { body: { text: "Hm", speaker: "X" } });
  await mia.call(createText, { body: { title: "Art", kind: "ownPage", body: "Words" } });
  const album = await mia.call(createAlbum, { body: { name: "Trip" } });
  await mia.call(uploadPhoto, { body: { albumId: album.id }, file: await somePhoto() });
  for (const name of ["A", "B"])
    await organiser.call(createSponsor, { body: { name, amountCents: 150 } });

  expect(await mia.call(getYearbookProgress)).toEqual({
    members: 3,
    rankings: { open: 1, voted: 1, closed: 1 },
    profiles: { submitted: 1, ownSubmitted: true, hasQuestions: true },
    quotes: 1,
    texts: 1,
    albums: { count: 1, photos: 1 },
    sponsors: null,
  });
  expect(await organiser.call(getYearbookProgress)).toMatchObject({
    rankings: { voted: 0 },
    profiles: { ownSubmitted: false },
    sponsors: { count: 2, totalCents: 300 },
  });
  expect(await (await world.people.newClass([])).organiser.call(getYearbookProgress)).toEqual({
    members: 1,
    rankings: { open: 0, voted: 0, closed: 0 },
    profiles: { submitted: 0, ownSubmitted: false, hasQuestions: false },
    quotes: 0,
    texts: 0,
    albums: { count: 0, photos: 0 },
    sponsors: { count: 0, totalCents: 0 },
  });
});

test("quotes export by likes and sponsors by name, in the language asked for", async () => {
  const { organiser } = await world.people.newClass([]);
  const { id } = await organiser.call(createQuote, {
    body: { text: "=1+1", speaker: "Herr B", subject: "Maths" },
  });
  await organiser.call(createQuote, { body: { text: "Yes, no", speaker: "Frau S" } });
  await organiser.call(likeQuote, { params: { id } });
  await organiser.call(createSponsor, { body: { name: "Zoo", amountCents: 99_50, paid: true } });
  async function lines(kind: "quotes" | "sponsors", language: string) {
    const request = { body: { kinds: [kind] }, headers: { "accept-language": language } };
    const files = unzipSync(await organiser.download(createExport, request));
    return new TextDecoder().decode(files[`${kind}.csv`]).trim().split("\r\n");
  }

  expect(await lines("quotes", "en")).toEqual([
    "Quote,Speaker,Subject,Likes,Added by",
    "'=1+1,Herr B,Maths,1,Olivia Organ",
    '"Yes, no",Frau S,,0,Olivia Organ',
  ]);
  expect((await lines("sponsors", "de"))[1]).toBe("Zoo;;99,50;ja;Viertelseite;nein;");
});
