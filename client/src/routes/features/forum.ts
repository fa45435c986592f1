import type { StackScreens } from "../stackScreen";

export type ForumParams = { NewThread: undefined; Thread: { id: string } };

export const forumScreens: StackScreens<ForumParams> = {
  NewThread: {
    path: "/app/new-thread",
    title: { en: "New thread", de: "Neues Thema" },
    access: "member",
    load: () => import("../../screens/forum/NewThreadScreen"),
  },
  Thread: {
    path: "/app/threads/:id",
    title: { en: "Thread", de: "Thema" },
    access: "member",
    load: () => import("../../screens/forum/ThreadScreen"),
  },
};
