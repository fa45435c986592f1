import * as api from "@yearbook/common/endpoints/polls";
import { CLOSING_TIMER, closeOnTime, requireSameSecret } from "../controllers/polls/lifeCycle";
import * as rankings from "../controllers/polls/rankings";
import { pollAudience, watchTurnouts } from "../controllers/polls/watching";
import { route, slowRoute, type Feature } from "./route";

const poll = { record: "polls" } as const;

export const pollsFeature: Feature = {
  routes: [
    route(api.listPolls, rankings.listPolls),
    route(api.createPoll, rankings.createPoll, { tells: pollAudience }),
    route(api.getPoll, rankings.getPoll, poll),
    route(api.updatePoll, rankings.updatePoll, { ...poll, tells: pollAudience }),
    route(api.deletePoll, rankings.deletePoll, {
      ...poll,
      thinOut: rankings.thinOutPoll,
      tells: pollAudience,
    }),
    route(api.getBallot, rankings.getBallot, poll),
    slowRoute(api.castBallot, rankings.castBallot, { ...poll, lock: "shared", tells: "nobody" }),
    route(api.getPollResults, rankings.getPollResults, poll),
  ],
  onStart: requireSameSecret,
  watchClass: watchTurnouts,
  timers: { [CLOSING_TIMER]: closeOnTime },
};
