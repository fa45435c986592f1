import type { Language } from "@yearbook/common/schemas/basics";

export interface ExportsTables {
  printerLists: {
    id: string;
    classId: string;
    number: number;
    /** A hash of all that the list's files say, which tells whether the next export differs. */
    fingerprint: string;
    /** JSON: pieces per item, size and colour. No person is named. */
    counts: string;
    createdAt: string;
  };
  printerDetails: {
    classId: string;
    contact: string;
    /** Who entered the contact, which goes with their account. */
    contactBy: string | null;
    deliveryDate: string | null;
    note: string;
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
    /** JSON. */
    kinds: string;
    language: Language;
    expiresAt: string;
  };
}
