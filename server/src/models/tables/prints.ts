import type { LetteringStyle } from "@yearbook/common/schemas/artwork";
import type { Print, PrintFile } from "@yearbook/common/schemas/prints";

export interface PrintsTables {
  letterings: { classId: string; style: LetteringStyle; accent: 0 | 1 };
  printFiles: PrintFile & {
    classId: string;
    /** A file that is on a print outlasts their account. */
    uploaderId: string | null;
    storageKey: string;
    /** Until then it is kept although no print has it. Null once a print has had it. */
    waitsUntil: string | null;
  };
  prints: Omit<
    Print,
    "roundId" | "accent" | "picture" | "original" | "drawingKey" | "alsoOn" | "warnings"
  > & {
    classId: string;
    accent: 0 | 1;
    pictureId: string | null;
    originalId: string | null;
  };
}
