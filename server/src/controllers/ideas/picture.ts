import type * as api from "@yearbook/common/endpoints/classMotto";
import { leaders } from "@yearbook/common/rules/polls";
import type { MottoPictureQuery, Words } from "@yearbook/common/schemas/ideas";
import { svgToPng } from "../../adapters/images/encoders";
import { downloadName } from "../../exports/downloadName";
import { classById } from "../../models/classes";
import { classMotto } from "../../models/classMotto";
import { letteringOf } from "../../models/prints/lettering";
import { withWorker } from "../../workers/pool";
import { found, type MemberContext, type SlowController } from "../call";
import { currentVote } from "./mottoVote";

const HEADINGS = {
  en: {
    words: "How about this?",
    motto: "Our motto",
    vote: "Vote for our motto",
    winner: "Most votes",
  },
  de: {
    words: "Wie wär’s damit?",
    motto: "Unser Motto",
    vote: "Wähl unser Motto",
    winner: "Die meisten Stimmen",
  },
};

async function wordsShown(call: MemberContext, query: MottoPictureQuery): Promise<Words[]> {
  const { shows, text = "", subline = "" } = query;
  if (shows === "words") return [{ text, subline }];
  if (shows === "motto") return [found(await classMotto(call.db, call.classId))];
  const vote = await currentVote(call);
  if (shows === "vote")
    return found(vote?.status === "open" && vote.options.length > 0 ? vote.options : undefined);
  const first = leaders(vote?.result ?? []);
  return found(first.length === 1 ? first : undefined);
}

export const getMottoPicture: SlowController<typeof api.getMottoPicture> = (call) =>
  withWorker(call.classId, async (run) => {
    const { db, classId, query, language } = call;
    const schoolClass = await classById(db, classId);
    const { year, school } = schoolClass;
    const svg = await run("drawPoster", {
      heading: HEADINGS[language][query.shows],
      mottos: (await wordsShown(call, query)).map(({ text, subline }) => ({ text, subline, year })),
      footer: school,
      lettering: await letteringOf(db, classId),
    });
    return { fileName: downloadName("Motto", schoolClass, ".png"), body: await svgToPng(svg) };
  });
