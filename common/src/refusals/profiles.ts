import type { RefusalCatalogue } from "./definition";

export const profilesRefusals = {
  field_repeated: {
    status: 400,
    en: "The question “{label}” is in the template twice.",
    de: "Die Frage „{label}“ steht zweimal in der Vorlage.",
  },
  field_needs_options: {
    status: 400,
    en: "“{label}” needs at least two options, each of them different.",
    de: "„{label}“ braucht mindestens zwei Antworten, und keine doppelt.",
  },
  no_template: {
    status: 409,
    en: "Your organisers have not set up the profile questions yet.",
    de: "Dein Orga-Team hat die Steckbrief-Fragen noch nicht angelegt.",
  },
  unknown_field: {
    status: 400,
    en: "The template has no field with the key “{key}”.",
    de: "Die Vorlage hat kein Feld mit dem Schlüssel „{key}“.",
  },
  answer_missing: {
    status: 409,
    en: "Please answer “{label}”.",
    de: "Bitte beantworte „{label}“.",
  },
  answer_too_long: {
    status: 400,
    en: "Your answer to “{label}” can have at most {limit} characters.",
    de: "Deine Antwort auf „{label}“ darf höchstens {limit} Zeichen haben.",
  },
  answer_not_an_option: {
    status: 400,
    en: "Pick one of the options for “{label}”.",
    de: "Wähle bei „{label}“ eine der Antworten.",
  },
  answer_not_a_date: {
    status: 400,
    en: "“{label}” needs a real date, such as 14 March 2009.",
    de: "„{label}“ braucht ein gültiges Datum, zum Beispiel 14.3.2009.",
  },
  answer_ambiguous_date: {
    status: 400,
    en: "The day and month in “{label}” could be read either way. Write the month as a word, as in 14 March 2009.",
    de: "Tag und Monat sind bei „{label}“ nicht eindeutig. Schreibe das Datum mit Punkten, zum Beispiel 14.3.2009.",
  },
  photo_slots_full: {
    status: 409,
    en: "All photo slots of your profile are taken. Delete a photo first.",
    de: "Alle Fotoplätze deines Steckbriefs sind belegt. Lösche zuerst ein Foto.",
  },
  own_profile: {
    status: 409,
    en: "Comments are for your classmates' profiles, not your own.",
    de: "Kommentare sind für die Steckbriefe der anderen, nicht für deinen eigenen.",
  },
  too_many_comments: {
    status: 409,
    en: "You can leave at most {limit} comments on one profile.",
    de: "Du kannst höchstens {limit} Kommentare zu einem Steckbrief schreiben.",
  },
  too_many_own_comments: {
    status: 409,
    en: "You can leave at most {limit} comments in all. Delete some of yours first.",
    de: "Du kannst insgesamt höchstens {limit} Kommentare schreiben. Lösche zuerst einige von deinen.",
  },
  too_many_class_comments: {
    status: 409,
    en: "A class's profiles hold at most {limit} comments in all.",
    de: "Zu den Steckbriefen eines Jahrgangs passen insgesamt höchstens {limit} Kommentare.",
  },
  profile_too_long: {
    status: 400,
    en: "A profile holds at most {limit} characters in all. Shorten an answer.",
    de: "In einen Steckbrief passen insgesamt höchstens {limit} Zeichen. Kürze eine Antwort.",
  },
} satisfies RefusalCatalogue;
