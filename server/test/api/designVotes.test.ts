import * as api from "@yearbook/common/endpoints/designVotes";
import { createPoll, getPoll, listPolls } from "@yearbook/common/endpoints/polls";
import { getPrintPreviewPicture, uploadPrintPicture } from "@yearbook/common/endpoints/prints";
import { POLL_LIMITS } from "@yearbook/common/limits/polls";
import { DAY, later } from "@yearbook/common/rules/durations";
import { expect, test } from "vitest";
import { somePhoto } from "../pictures";
import { startWorld } from "../world";

const world = await startWorld();
const texts = (...all: string[]) => all.map((text) => ({ text }));
const COLOURS = { title: "Which colour?", options: texts("Navy", "Black", "Green") };
const choosing = ({ id, options }, at) => ({ params: { id }, body: { optionId: options[at].id } });

test("the class is told, sees no counts while it votes, and gets the result at the closing time", async () => {
  const { organiser, students } = await world.people.newClass(["Zoe Zimmer", "Emre Özdemir"]);
  const [zoe, emre] = students;
  const closesAt = later(new Date(world.now()).toISOString(), DAY);
  const vote = await organiser.call(api.openDesignVote, { body: { ...COLOURS, closesAt } });
  expect(await world.takeMail(zoe)).toMatchObject([{ subject: "Vote: Which colour?" }]);

  await zoe.call(api.chooseDesign, choosing(vote, 0));
  await zoe.call(api.chooseDesign, choosing(vote, 2));
  await emre.call(api.chooseDesign, choosing(vote, 2));
  expect(await zoe.call(api.getDesignChoice, { params: { id: vote.id } })).toEqual(
    choosing(vote, 2).body,
  );
  expect((await organiser.call(api.listDesignVotes)).items).toMatchObject([
    { voterCount: 2, hasVoted: false, result: null, options: COLOURS.options },
  ]);

  await world.advance(DAY + 1000);
  expect((await organiser.refusal(api.chooseDesign, choosing(vote, 0))).code).toBe("poll_closed");
  expect((await zoe.call(api.listDesignVotes)).items[0]!.result).toMatchObject([
    { text: "Green", rank: 1, count: 2 },
    { text: "Navy", rank: 2, count: 0 },
    { text: "Black", rank: 2, count: 0 },
  ]);
});

test("a vote takes two to eight different options, and only its own can be chosen", async () => {
  const { organiser } = await world.people.newClass([]);
  for (const options of [texts("Navy"), texts(..."123456789"), texts("Navy", "navy ")]) {
    const { status } = await organiser.refusal(api.openDesignVote, {
      body: { ...COLOURS, options },
    });
    expect(status).toBe(400);
  }
  const open = () => organiser.call(api.openDesignVote, { body: COLOURS });
  const [one, other] = [await open(), await open()];
  const mixed = choosing({ ...one, options: other.options }, 0);
  expect((await organiser.refusal(api.chooseDesign, mixed)).code).toBe("unknown_design_option");

  for (let n = 2; n < POLL_LIMITS.designVotesPerClass; n++) await open();
  const { code } = await organiser.refusal(api.openDesignVote, { body: COLOURS });
  expect(code).toBe("too_many_design_votes");
});

test("rankings and design votes are not reached through each other's routes", async () => {
  const { organiser } = await world.people.newClass([]);
  const vote = await organiser.call(api.openDesignVote, { body: COLOURS });
  const poll = await organiser.call(createPoll, { body: { title: "Who", questions: texts("?") } });
  expect((await organiser.call(listPolls)).items).toMatchObject([{ id: poll.id }]);
  expect((await organiser.refusal(getPoll, { params: { id: vote.id } })).status).toBe(404);
  expect((await organiser.refusal(api.deleteDesignVote, { params: { id: poll.id } })).status).toBe(
    404,
  );
});

test("a picture is the class's own, and lasts as long as its vote", async () => {
  const { organiser, students } = await world.people.newClass(["Zoe Zimmer"]);
  const { id: pictureId } = await organiser.call(uploadPrintPicture, { file: await somePhoto() });
  const body = { title: "Which?", options: [{ text: "Emblem", pictureId }, { text: "Plain" }] };
  const stranger = (await world.people.newClass([])).organiser;
  expect((await stranger.refusal(api.openDesignVote, { body })).code).toBe("unknown_print_file");

  const { id } = await organiser.call(api.openDesignVote, { body });
  const look = () => students[0].send(getPrintPreviewPicture, { params: { id: pictureId } });
  await world.advance(2 * DAY);
  await world.runJobs();
  expect((await look()).status).toBe(200);
  await organiser.call(api.deleteDesignVote, { params: { id } });
  expect((await look()).status).toBe(404);
});
