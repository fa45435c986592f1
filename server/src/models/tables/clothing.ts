import type { Garment, RoundChange } from "@yearbook/common/schemas/clothing";
import type { Order } from "@yearbook/common/schemas/orders";

export interface ClothingTables {
  clothingItems: {
    id: string;
    classId: string;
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
    withdrawn: 0 | 1;
    position: number;
    version: number;
  };
  clothingRounds: {
    classId: string;
    deadline: string;
    /** When an organiser last sent a reminder. */
    remindedAt: string | null;
  };
  roundChanges: {
    id: string;
    classId: string;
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
    /** Exactly one of these two is set. */
    userId: string | null;
    guestId: string | null;
    /** Null where the owner did it themselves. */
    enteredBy: string | null;
    itemId: string;
    sizeId: string;
    colourId: string;
    quantity: number;
    status: Order["status"];
    orderedPriceCents: number;
    version: number;
    updatedAt: string;
  };
  /** Running sums of the active orders, written in the same transaction as they are. */
  orderCounts: {
    itemId: string;
    sizeId: string;
    colourId: string;
    stripe: number;
    quantity: number;
  };
  clothingAnswers: {
    classId: string;
    userId: string;
    notOrdering: 0 | 1;
    backPrintChosen: 0 | 1;
    /** Once chosen, null means declined. */
    backPrintName: string | null;
  };
}
