import type { Language } from "@yearbook/common/schemas/basics";

export interface MottosTables {
  mottos: {
    id: string;
    /** Title and description may hold `{year}`, `{yy}` and `{years}`. */
    title: string;
    description: string;
    /** A JSON list. */
    tags: string;
    /** A JSON list. */
    keywords: string;
    language: Language;
    trademark: 0 | 1;
    classic: 0 | 1;
    /** It came with a release and the operator has not changed it, so an upgrade may. */
    asShipped: 0 | 1;
  };
  /** Every shipped motto that was ever added, so that one the operator removed stays away. */
  shippedMottos: { id: string };
  /** One row. Its id is replaced with every change to the archive. */
  mottoVersion: { id: string };
}
