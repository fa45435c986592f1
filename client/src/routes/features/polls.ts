import type { StackScreens } from "../stackScreen";

export type PollsParams = {
  Polls: undefined;
  Poll: { id: string };
  PollForm: { id?: string } | undefined;
};

export const pollsScreens: StackScreens<PollsParams> = {
  Polls: {
    path: "/app/rankings",
    title: { en: "Rankings", de: "Rankings" },
    access: "member",
    load: () => import("../../screens/polls/PollsScreen"),
  },
  Poll: {
    path: "/app/rankings/:id",
    title: { en: "Poll", de: "Umfrage" },
    access: "member",
    load: () => import("../../screens/polls/PollScreen"),
  },
  PollForm: {
    path: "/app/poll-form",
    title: { en: "New poll", de: "Neue Umfrage" },
    access: "organiser",
    load: () => import("../../screens/polls/PollFormScreen"),
  },
};
