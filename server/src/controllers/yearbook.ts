import type * as api from "@yearbook/common/endpoints/yearbook";
import { yearbookCounts } from "../models/yearbook";
import { found, type Controller } from "./call";

export const getYearbookProgress: Controller<typeof api.getYearbookProgress> = async (call) => {
  const counts = found((await yearbookCounts(call.db, call))[0]);
  const { members, open, voted, submitted, quotes, texts, photos } = counts;
  const sponsors = { count: counts.sponsors, totalCents: counts.raisedCents };
  return {
    members,
    rankings: { open, voted, closed: counts.started - open },
    profiles: {
      submitted,
      ownSubmitted: counts.ownSubmitted > 0,
      hasQuestions: counts.templates > 0,
    },
    quotes,
    texts,
    albums: { count: counts.albums, photos },
    sponsors: call.role === "organiser" ? sponsors : null,
  };
};
