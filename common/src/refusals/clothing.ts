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
  unknown_round: {
    status: 404,
    en: "That round of orders does not exist in this class. It may have been discarded.",
    de: "Diese Bestellrunde gibt es in diesem Jahrgang nicht. Vielleicht wurde sie verworfen.",
  },
  round_over: {
    status: 409,
    en: "A newer round of orders has been started, so this can no longer be changed.",
    de: "Es gibt schon eine neuere Bestellrunde, deshalb lässt sich das nicht mehr ändern.",
  },
  round_not_closed: {
    status: 409,
    en: "This is possible only once ordering has closed.",
    de: "Das geht erst, wenn die Bestellung geschlossen ist.",
  },
  round_has_orders: {
    status: 409,
    en: "This round has orders, so it cannot be discarded.",
    de: "In dieser Runde wurde schon bestellt. Sie lässt sich nicht verwerfen.",
  },
  only_round: {
    status: 409,
    en: "A class's only round of orders cannot be discarded.",
    de: "Die einzige Bestellrunde eines Jahrgangs lässt sich nicht verwerfen.",
  },
  too_many_rounds: {
    status: 409,
    en: "A class can have at most {limit} rounds of orders.",
    de: "Ein Jahrgang kann höchstens {limit} Bestellrunden haben.",
  },
  delivery_in_past: {
    status: 400,
    en: "The delivery date cannot lie in the past.",
    de: "Der Liefertermin darf nicht in der Vergangenheit liegen.",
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
  item_not_made: {
    status: 409,
    en: "{name} is not being made.",
    de: "{name} wird nicht hergestellt.",
  },
  item_handed_out: {
    status: 409,
    en: "{name} has been handed out already, so it cannot be marked as not being made.",
    de: "{name} wurde schon ausgegeben und lässt sich nicht mehr streichen.",
  },
  no_personal_text: {
    status: 400,
    en: "{name} takes no personal text.",
    de: "{name} gibt es nicht mit persönlichem Text.",
  },
  personal_text_too_long: {
    status: 400,
    en: "“{label}” can have at most {limit} characters.",
    de: "„{label}“ darf höchstens {limit} Zeichen haben.",
  },
  personal_text_in_use: {
    status: 409,
    en: "Orders have a personal text that would no longer fit ({count}). The longest has {length} characters.",
    de: "Es gibt Bestellungen, deren persönlicher Text nicht mehr passen würde ({count}). Der längste hat {length} Zeichen.",
  },
  size_table_unreadable: {
    status: 400,
    en: "No size table was found. It needs sizes, each with a chest or length measurement.",
    de: "Es wurde keine Größentabelle gefunden. Sie braucht Größen mit Brustweite oder Länge.",
  },
  size_table_cell: {
    status: 400,
    en: "“{value}” at size {size} is no measurement.",
    de: "„{value}“ bei Größe {size} ist kein Maß.",
  },
  size_table_ambiguous: {
    status: 400,
    en: "It is not clear which measurements are chest and length. Paste the table with those headings.",
    de: "Es ist nicht klar, welche Maße Brustweite und Länge sind. Füge die Tabelle mit diesen Überschriften ein.",
  },
  size_table_too_large: {
    status: 400,
    en: "That is too much for a size table. Paste only the table, with at most {limit} sizes.",
    de: "Das ist zu viel für eine Größentabelle. Füge nur die Tabelle ein, mit höchstens {limit} Größen.",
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
  options_unavailable: {
    status: 409,
    en: "Neither “{size}” nor “{colour}” is available. Please choose others.",
    de: "Weder „{size}“ noch „{colour}“ ist lieferbar. Bitte wähle etwas anderes.",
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
  too_many_orders: {
    status: 409,
    en: "One person can have at most {limit} orders, cancelled ones included. Change an earlier order instead.",
    de: "Eine Person kann höchstens {limit} Bestellungen haben, stornierte mitgezählt. Ändere stattdessen eine frühere Bestellung.",
  },
  too_many_deadline_changes: {
    status: 409,
    en: "This round's deadline has been changed {limit} times, which is the limit. Start a new round to order again.",
    de: "Die Frist dieser Runde wurde {limit}-mal geändert, öfter geht es nicht. Starte eine neue Runde, um wieder zu bestellen.",
  },
  too_many_class_orders: {
    status: 409,
    en: "This class has reached its limit of {limit} orders, cancelled ones included. Change an earlier order instead.",
    de: "Dieser Jahrgang hat die Grenze von {limit} Bestellungen erreicht, stornierte mitgezählt. Ändere stattdessen eine frühere Bestellung.",
  },
} satisfies RefusalCatalogue;
