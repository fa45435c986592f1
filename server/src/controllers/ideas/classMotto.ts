import type * as api from "@yearbook/common/endpoints/classMotto";
import { Refusal } from "@yearbook/common/refusals/refusal";
import { sameWords } from "@yearbook/common/rules/ideas";
import { mottoDecided } from "../../data/mail/motto";
import { classMotto, deleteClassMotto, saveClassMotto } from "../../models/classMotto";
import { latestMottoVote } from "../../models/mottoVotes";
import type { Controller } from "../call";
import { announce } from "./announce";
import { presentVote, runningVote } from "./mottoVote";

export const getMottoState: Controller<typeof api.getMottoState> = async (call) => {
  const { db, classId } = call;
  const vote = await latestMottoVote(db, classId);
  return {
    motto: (await classMotto(db, classId)) ?? null,
    vote: vote ? await presentVote(call, vote) : null,
  };
};

export const decideMotto: Controller<typeof api.decideMotto> = async (call) => {
  const { db, classId, body, now } = call;
  if (await runningVote(call)) throw new Refusal("motto_vote_open");
  const before = await classMotto(db, classId);
  const motto = { text: body.text, subline: body.subline ?? "", decidedAt: now };
  await saveClassMotto(db, classId, motto);
  if (!before || !sameWords(before, motto)) {
    await announce(call, { page: "ideas", wordings: mottoDecided(motto) });
  }
  return motto;
};

export const clearMotto: Controller<typeof api.clearMotto> = async ({ db, classId }) => {
  await deleteClassMotto(db, classId);
};
