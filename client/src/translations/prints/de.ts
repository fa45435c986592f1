import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  pictured: { front: "{{item}} in {{colour}}", back: "{{item}} in {{colour}}, von hinten" },
};
