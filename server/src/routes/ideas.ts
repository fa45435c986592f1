import * as mottoApi from "@yearbook/common/endpoints/classMotto";
import * as api from "@yearbook/common/endpoints/ideas";
import { addIdea } from "../controllers/ideas/adding";
import { getIdeaRules, setIdeaRules } from "../controllers/ideas/approval";
import * as changing from "../controllers/ideas/changing";
import * as motto from "../controllers/ideas/classMotto";
import { getIdea, listIdeas, rereadIdea, setLike } from "../controllers/ideas/listing";
import * as voting from "../controllers/ideas/mottoVote";
import { getMottoPicture } from "../controllers/ideas/picture";
import { route, slowRoute, type Feature } from "./route";

const idea = { record: "ideas" } as const;
const vote = { record: "mottoVotes" } as const;

export const ideasFeature: Feature = {
  routes: [
    route(api.listIdeas, listIdeas),
    route(api.addIdea, addIdea, { reread: rereadIdea, keeps: ["isNew"] }),
    route(api.getIdea, getIdea, idea),
    route(api.updateIdea, changing.updateIdea, idea),
    route(api.deleteIdea, changing.deleteIdea, idea),
    route(api.mergeIdea, changing.mergeIdea, idea),
    route(api.likeIdea, setLike(true), { ...idea, lock: "shared" }),
    route(api.unlikeIdea, setLike(false), { ...idea, lock: "shared" }),
    route(api.getIdeaRules, getIdeaRules),
    route(api.setIdeaRules, setIdeaRules),
    route(mottoApi.getMottoState, motto.getMottoState),
    slowRoute(mottoApi.getMottoPicture, getMottoPicture),
    route(mottoApi.decideMotto, motto.decideMotto),
    route(mottoApi.clearMotto, motto.clearMotto),
    route(mottoApi.openMottoVote, voting.openMottoVote),
    route(mottoApi.openRunOff, voting.openRunOff, vote),
    route(mottoApi.updateMottoVote, voting.updateMottoVote, vote),
    route(mottoApi.deleteMottoVote, voting.deleteMottoVote, vote),
    route(mottoApi.getMottoChoice, voting.getMottoChoice, vote),
    slowRoute(mottoApi.chooseMotto, voting.chooseMotto, {
      ...vote,
      lock: "shared",
      tells: "nobody",
    }),
  ],
};
