import type { RefusalCatalogue } from "./definition";

export const generalRefusals = {
  invalid_input: {
    status: 400,
    en: "Please check your input: {cause}",
    de: "Bitte prüfe deine Eingabe: {cause}",
  },
  class_required: {
    status: 400,
    en: "You are in several classes. Say which one with classId.",
    de: "Du bist in mehreren Jahrgängen. Gib mit classId an, welcher gemeint ist.",
  },
  not_signed_in: { status: 401, en: "Please sign in.", de: "Bitte melde dich an." },
  not_a_member: {
    status: 403,
    en: "You are not a member of this class.",
    de: "Du gehörst nicht zu diesem Jahrgang.",
  },
  organisers_only: {
    status: 403,
    en: "Only organisers can do this.",
    de: "Das kann nur das Orga-Team.",
  },
  operators_only: {
    status: 403,
    en: "Only the operator of this service can do this.",
    de: "Das kann nur der Betreiber dieses Dienstes.",
  },
  not_yours: {
    status: 403,
    en: "This belongs to someone else.",
    de: "Das gehört jemand anderem.",
  },
  not_found: {
    status: 404,
    en: "This does not exist, or not any more.",
    de: "Das gibt es nicht oder nicht mehr.",
  },
  idempotency_key_reused: {
    status: 409,
    en: "This Idempotency-Key was already used for a different request.",
    de: "Dieser Idempotency-Key wurde schon für eine andere Anfrage benutzt.",
  },
  request_withdrawn: {
    status: 409,
    en: "This request came too late and was not carried out. Send it anew.",
    de: "Diese Anfrage kam zu spät an und wurde nicht ausgeführt. Schick sie noch einmal.",
  },
  already_done: {
    status: 409,
    en: "This was already done.",
    de: "Das ist schon erledigt.",
  },
  changed_meanwhile: {
    status: 409,
    en: "Someone else has just changed this. Please look at it again.",
    de: "Jemand anderes hat das gerade geändert. Bitte sieh es dir noch einmal an.",
  },
  too_large: {
    status: 413,
    en: "This is too large. The limit is {limit}.",
    de: "Das ist zu groß. Erlaubt sind {limit}.",
  },
  wrong_content_type: {
    status: 415,
    en: "Send this request as {expected}.",
    de: "Sende diese Anfrage als {expected}.",
  },
  too_often: {
    status: 429,
    en: "Too many tries. Please try again in {minutes} min.",
    de: "Zu viele Versuche. Bitte versuche es in {minutes} Min. wieder.",
  },
  server_fault: {
    status: 500,
    en: "Something went wrong on our side. Please try again.",
    de: "Bei uns ist etwas schiefgegangen. Bitte versuche es noch einmal.",
  },
  storage_unavailable: {
    status: 503,
    en: "The server cannot reach its storage right now. Please try again shortly.",
    de: "Der Server erreicht seinen Speicher gerade nicht. Bitte versuche es gleich noch einmal.",
  },
  storage_full: {
    status: 507,
    en: "The server's disk is full, so this was not saved. Please try again later.",
    de: "Der Speicher des Servers ist voll, deshalb wurde das nicht gespeichert. Bitte versuche es später.",
  },
  too_many_likes: {
    status: 409,
    en: "This class has reached its limit of {limit} likes. Take one back first.",
    de: "Dieser Jahrgang hat die Grenze von {limit} Likes erreicht. Nimm zuerst eins zurück.",
  },
} satisfies RefusalCatalogue;
