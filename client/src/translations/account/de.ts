import type { Translated } from "../defineTexts";
import type { en } from "./en";

export const de: Translated<typeof en> = {
  more: {
    motto: "Motto",
    schoolClass: "Jahrgang",
    organising: "Fürs Orga-Team",
    operating: "Betrieb",
    account: "Konto",
    about: "Über die App",
    version: "Version {{version}}",
  },
};
