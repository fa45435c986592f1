import type { RefusalCatalogue } from "./definition";

export const accountsRefusals = {
  wrong_code: {
    status: 401,
    en: "That code is wrong or has expired.",
    de: "Der Code ist falsch oder abgelaufen.",
  },
  code_used_up: {
    status: 401,
    en: "Too many wrong tries for this code. Ask for a new one.",
    de: "Zu viele Fehlversuche für diesen Code. Fordere einen neuen an.",
  },
  too_many_guesses: {
    status: 429,
    en: "Too many wrong codes were tried for this address today. The link in a sign-in mail still works.",
    de: "Für diese Adresse gab es heute zu viele falsche Codes. Der Link in der Anmeldemail funktioniert weiterhin.",
  },
  same_address: {
    status: 409,
    en: "That is already your address.",
    de: "Das ist schon deine Adresse.",
  },
  address_taken: {
    status: 409,
    en: "This address has an account of its own. Sign in with it and delete that account, or use another address.",
    de: "Zu dieser Adresse gibt es schon ein Konto. Melde dich dort an und lösche es, oder nimm eine andere Adresse.",
  },
  unknown_invitation: {
    status: 404,
    en: "This invitation is not valid any more. Ask your organisers for the current link.",
    de: "Diese Einladung gilt nicht mehr. Frag dein Orga-Team nach dem aktuellen Link.",
  },
  removed_from_class: {
    status: 403,
    en: "You were removed from this class. An organiser can restore you.",
    de: "Du wurdest aus diesem Jahrgang entfernt. Das Orga-Team kann dich wieder aufnehmen.",
  },
  member_has_left: {
    status: 409,
    en: "This person left the class. They can come back with the invitation link.",
    de: "Diese Person hat den Jahrgang verlassen. Mit dem Einladungslink kann sie zurückkommen.",
  },
  class_full: {
    status: 409,
    en: "A class can have at most {limit} members.",
    de: "Ein Jahrgang kann höchstens {limit} Mitglieder haben.",
  },
  too_many_ever_joined: {
    status: 409,
    en: "At most {limit} people can join a class, counting those who have left or were removed.",
    de: "Einem Jahrgang können höchstens {limit} Personen beitreten, ausgetretene und entfernte mitgezählt.",
  },
  too_many_classes: {
    status: 409,
    en: "You can be in at most {limit} classes.",
    de: "Du kannst in höchstens {limit} Jahrgängen sein.",
  },
  last_organiser: {
    status: 409,
    en: "A class needs at least one organiser. Promote someone else first.",
    de: "Ein Jahrgang braucht mindestens eine Person im Orga-Team. Ernenne zuerst jemand anderen.",
  },
  unknown_member: {
    status: 400,
    en: "That person is not a member of this class.",
    de: "Diese Person gehört nicht zu diesem Jahrgang.",
  },
} satisfies RefusalCatalogue;
