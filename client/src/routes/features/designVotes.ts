import { APP_PAGES } from "@yearbook/common/rules/links";
import type { StackScreens } from "../stackScreen";

export type DesignVotesParams = {
  DesignVotes: undefined;
  DesignVote: { id: string };
  NewDesignVote: undefined;
};

export const designVotesScreens: StackScreens<DesignVotesParams> = {
  DesignVotes: {
    path: APP_PAGES.designVotes,
    title: { en: "Votes on designs", de: "Design-Wahl" },
    access: "member",
    load: () => import("../../screens/designVotes/DesignVotesScreen"),
  },
  DesignVote: {
    path: `${APP_PAGES.designVotes}/:id`,
    title: { en: "Vote", de: "Abstimmung" },
    access: "member",
    load: () => import("../../screens/designVotes/DesignVoteScreen"),
  },
  NewDesignVote: {
    path: "/app/clothing/new-vote",
    title: { en: "New vote", de: "Neue Abstimmung" },
    access: "organiser",
    load: () => import("../../screens/designVotes/NewDesignVoteScreen"),
  },
};
