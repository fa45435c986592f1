import type { RefusalCatalogue } from "./definition";

export const clothingRefusals = {
  ordering_closed: { status: 409, en: "Ordering has closed", de: "Die Bestellung ist geschlossen" },
  ordering_not_open: {
    status: 409,
    en: "Ordering has not opened yet. It opens when an organiser sets a deadline.",
    de: "Die Bestellung läuft noch nicht. Sie beginnt, sobald das Orga-Team eine Frist setzt.",
  },
  ordering_already_open: {
    status: 409,
    en: "Ordering is already open.",
    de: "Die Bestellung läuft bereits.",
  },
  deadline_in_past: {
    status: 400,
    en: "A new deadline must lie in the future.",
    de: "Eine neue Frist muss in der Zukunft liegen.",
  },
  too_many_items: {
    status: 409,
    en: "A collection can have at most {limit} items.",
    de: "Eine Kollektion kann höchstens {limit} Artikel haben.",
  },
  unknown_item: {
    status: 400,
    en: "That item is not in this class's collection.",
    de: "Dieser Artikel gehört nicht zur Kollektion dieses Jahrgangs.",
  },
  item_has_orders: {
    status: 409,
    en: "This item has been ordered, so it cannot be deleted. Withdraw it instead.",
    de: "Dieser Artikel wurde schon bestellt und lässt sich nicht löschen. Zieh ihn stattdessen zurück.",
  },
  item_withdrawn: {
    status: 409,
    en: "{name} was withdrawn and takes no more orders.",
    de: "{name} wurde zurückgezogen und lässt sich nicht mehr bestellen.",
  },
  item_changed: {
    status: 409,
    en: "Someone else has changed this item in the meantime.",
    de: "Jemand anderes hat diesen Artikel inzwischen geändert.",
  },
  duplicate_option: {
    status: 400,
    en: "“{name}” is the same as “{existing}”.",
    de: "„{name}“ ist dasselbe wie „{existing}“.",
  },
  unknown_size: {
    status: 400,
    en: "There is no size “{name}”. Choose from: {offered}.",
    de: "Die Größe „{name}“ gibt es nicht. Zur Wahl stehen: {offered}.",
  },
  unknown_colour: {
    status: 400,
    en: "There is no colour “{name}”. Choose from: {offered}.",
    de: "Die Farbe „{name}“ gibt es nicht. Zur Wahl stehen: {offered}.",
  },
  option_in_use: {
    status: 409,
    en: "“{name}” cannot be removed while orders use it ({count}). Mark it as unavailable instead.",
    de: "„{name}“ lässt sich nicht entfernen, solange es Bestellungen dafür gibt ({count}). Markiere es stattdessen als nicht lieferbar.",
  },
  option_unavailable: {
    status: 409,
    en: "“{name}” is not available. Please choose another.",
    de: "„{name}“ ist nicht lieferbar. Bitte wähle etwas anderes.",
  },
  option_still_available: {
    status: 409,
    en: "Mark “{name}” as unavailable before moving its orders.",
    de: "Markiere „{name}“ als nicht lieferbar, bevor du die Bestellungen umstellst.",
  },
  price_changed: {
    status: 409,
    en: "The price has just changed. Please check it and confirm again.",
    de: "Der Preis hat sich gerade geändert. Bitte prüfe ihn und bestätige noch einmal.",
  },
  order_changed: {
    status: 409,
    en: "This order was changed somewhere else in the meantime.",
    de: "Diese Bestellung wurde inzwischen woanders geändert.",
  },
  order_cancelled: {
    status: 409,
    en: "This order was cancelled.",
    de: "Diese Bestellung wurde storniert.",
  },
  still_has_orders: {
    status: 409,
    en: "You have ordered something. Cancel that first.",
    de: "Du hast etwas bestellt. Storniere das zuerst.",
  },
  too_many_guests: {
    status: 409,
    en: "A class can order for at most {limit} guests.",
    de: "Ein Jahrgang kann für höchstens {limit} Gäste bestellen.",
  },
  reminded_recently: {
    status: 429,
    en: "A reminder went out recently. You can send the next one in {hours} h.",
    de: "Es ging gerade erst eine Erinnerung raus. Die nächste kannst du in {hours} Std. senden.",
  },
} satisfies RefusalCatalogue;
