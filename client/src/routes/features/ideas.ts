import { APP_PAGES } from "@yearbook/common/rules/links";
import type { StackScreens } from "../stackScreen";

export type IdeasParams = {
  Ideas: { filter?: "awaiting" } | undefined;
  ClassMotto: undefined;
  Idea: { id: string };
  /** With `id` it edits that idea; `text` and `subline` fill in a new one. */
  IdeaForm: { id?: string; text?: string; subline?: string } | undefined;
  MergeIdea: { id: string };
  HoodiePreview: { text: string; subline?: string };
  Shortlist: undefined;
  MottoVote: undefined;
};

export const ideasScreens: StackScreens<IdeasParams> = {
  Ideas: {
    path: APP_PAGES.ideas,
    title: { en: "Our motto ideas", de: "Unsere Motto-Ideen" },
    access: "member",
    load: () => import("../../screens/ideas/IdeasScreen"),
  },
  ClassMotto: {
    path: APP_PAGES.classMotto,
    title: { en: "Our motto", de: "Unser Motto" },
    access: "member",
    load: () => import("../../screens/ideas/ClassMottoScreen"),
  },
  Idea: {
    path: "/app/ideas/:id",
    title: { en: "Idea", de: "Idee" },
    access: "member",
    load: () => import("../../screens/ideas/IdeaScreen"),
  },
  IdeaForm: {
    path: "/app/idea-form",
    title: { en: "New idea", de: "Neue Idee" },
    access: "member",
    load: () => import("../../screens/ideas/IdeaFormScreen"),
  },
  MergeIdea: {
    path: "/app/ideas/:id/merge",
    title: { en: "Merge ideas", de: "Ideen zusammenführen" },
    access: "organiser",
    load: () => import("../../screens/ideas/MergeIdeaScreen"),
  },
  HoodiePreview: {
    path: "/app/hoodie-preview",
    title: { en: "On the hoodie", de: "Auf dem Hoodie" },
    access: "member",
    load: () => import("../../screens/ideas/HoodiePreviewScreen"),
  },
  Shortlist: {
    path: "/app/shortlist",
    title: { en: "Shortlist", de: "Engere Wahl" },
    access: "organiser",
    load: () => import("../../screens/ideas/ShortlistScreen"),
  },
  MottoVote: {
    path: APP_PAGES.mottoVote,
    title: { en: "Motto vote", de: "Motto-Abstimmung" },
    access: "member",
    load: () => import("../../screens/ideas/MottoVoteScreen"),
  },
};
