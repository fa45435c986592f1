import type { StackScreens } from "../stackScreen";

export type TextsParams = {
  Texts: undefined;
  NewText: undefined;
  Text: { id: string };
  EditText: { id: string };
};

export const textsScreens: StackScreens<TextsParams> = {
  Texts: {
    path: "/app/texts",
    title: { en: "Texts", de: "Texte" },
    access: "member",
    load: () => import("../../screens/texts/TextsScreen"),
  },
  NewText: {
    path: "/app/texts/new",
    title: { en: "New text", de: "Neuer Text" },
    access: "member",
    load: () => import("../../screens/texts/NewTextScreen"),
  },
  Text: {
    path: "/app/texts/:id",
    title: { en: "Text", de: "Text" },
    access: "member",
    load: () => import("../../screens/texts/TextScreen"),
  },
  EditText: {
    path: "/app/texts/:id/edit",
    title: { en: "Edit text", de: "Text bearbeiten" },
    access: "member",
    load: () => import("../../screens/texts/EditTextScreen"),
  },
};
