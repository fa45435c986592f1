import * as designApi from "@yearbook/common/endpoints/designVotes";
import * as api from "@yearbook/common/endpoints/polls";
import * as designs from "../controllers/polls/designVotes";
import { CLOSING_TIMER, closeOnTime, requireSameSecret } from "../controllers/polls/lifeCycle";
import * as rankings from "../controllers/polls/rankings";
import { pollAudience, watchTurnouts } from "../controllers/polls/watching";
import { route, slowRoute, type Feature } from "./route";

const poll = { record: "polls" } as const;
const ballot = { ...poll, lock: "shared", tells: "nobody" } as const;

export const pollsFeature: Feature = {
  routes: [
    route(api.listPolls, rankings.listPolls),
    route(api.createPoll, rankings.createPoll, { tells: pollAudience }),
    route(api.getPoll, rankings.getPoll, poll),
    route(api.updatePoll, rankings.updatePoll, { ...poll, tells: pollAudience }),
    route(api.deletePoll, rankings.deletePoll, { ...poll, tells: pollAudience }),
    route(api.getBallot, rankings.getBallot, poll),
    slowRoute(api.castBallot, rankings.castBallot, ballot),
    route(api.getPollResults, rankings.getPollResults, poll),
    route(designApi.listDesignVotes, designs.listDesignVotes),
    route(designApi.openDesignVote, designs.openDesignVote),
    route(designApi.updateDesignVote, designs.updateDesignVote, poll),
    route(designApi.deleteDesignVote, designs.deleteDesignVote, poll),
    route(designApi.getDesignChoice, designs.getDesignChoice, poll),
    slowRoute(designApi.chooseDesign, designs.chooseDesign, ballot),
  ],
  onStart: requireSameSecret,
  watchClass: watchTurnouts,
  timers: { [CLOSING_TIMER]: closeOnTime },
};
