import type { Language } from "@yearbook/common/schemas/basics";

export interface ExportsTables {
  printerLists: {
    id: string;
    classId: string;
    roundId: string;
    number: number;
    /** A hash of all that the list's files say, which tells whether the next export differs. */
    fingerprint: string;
    /** JSON: pieces per item, size and colour. No person is named. */
    counts: string;
    /** JSON: what else a printer acts on. */
    facts: string;
    createdAt: string;
  };
  /** Apart from their list, because a text is erased with its order. */
  listTexts: {
    listId: string;
    orderId: string | null;
    itemId: string;
    sizeId: string;
    colourId: string;
    quantity: number;
    text: string | null;
  };
  handOuts: {
    orderId: string;
    /** The version of the order that was handed out. */
    version: number;
    /** Tells this tick from an earlier or later one of the same order. */
    tickId: string;
  };
  downloadLinks: {
    /** The hash of the link's secret. */
    id: string;
    classId: string;
    sessionId: string;
    roundId: string;
    /** JSON. */
    kinds: string;
    language: Language;
    expiresAt: string;
  };
}
