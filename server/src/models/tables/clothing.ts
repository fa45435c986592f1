import type { NameStyle } from "@yearbook/common/schemas/backPrint";
import type { Garment } from "@yearbook/common/schemas/clothing";
import type { Order } from "@yearbook/common/schemas/orders";
import type { RoundChange } from "@yearbook/common/schemas/rounds";

export interface ClothingTables {
  clothingItems: {
    id: string;
    classId: string;
    roundId: string;
    name: string;
    garment: Garment;
    priceCents: number;
    /** JSON lists of options, in the order offered. Orders point at their ids. */
    sizeOptions: string;
    colourOptions: string;
    fitNote: string;
    articleNumber: string;
    printNote: string;
    minimum: number | null;
    /** The same for the items of a round that share their minimum. */
    minimumGroup: string | null;
    /** JSON, both. */
    personalText: string | null;
    sizeTable: string | null;
    notMade: 0 | 1;
    readyAt: string | null;
    withdrawn: 0 | 1;
    position: number;
    version: number;
  };
  rounds: {
    id: string;
    classId: string;
    number: number;
    /** Empty for a class's first round, until it is renamed. */
    name: string;
    deadline: string | null;
    quiet: 0 | 1;
    listedAt: string | null;
    note: string;
    contact: string;
    /** Who entered the contact, which goes with their account. */
    contactBy: string | null;
    deliveryDate: string | null;
    printerNote: string;
    /** When an organiser last sent a reminder. */
    remindedAt: string | null;
    nameStyle: NameStyle;
    /** JSON: a `PrintedWith`, from its last export, or else from when the next round began. */
    printedWith: string | null;
  };
  roundChanges: {
    id: string;
    classId: string;
    roundId: string;
    userId: string | null;
    kind: RoundChange["kind"];
    deadline: string;
    createdAt: string;
  };
  guests: {
    id: string;
    classId: string;
    firstName: string;
    surname: string;
  };
  orders: {
    id: string;
    classId: string;
    /** One of these two is set, except that a cancelled order forgets its guest. */
    userId: string | null;
    guestId: string | null;
    /** Null where the owner did it themselves. */
    enteredBy: string | null;
    itemId: string;
    sizeId: string;
    colourId: string;
    quantity: number;
    personalText: string | null;
    status: Order["status"];
    /** An organiser cancelled it, and the next confirmation is to say so. */
    cancellationUntold: 0 | 1;
    orderedPriceCents: number;
    version: number;
    updatedAt: string;
  };
  participations: {
    roundId: string;
    userId: string;
    notOrdering: 0 | 1;
  };
}
