import type { Figure } from "../figure";
import type { Pen } from "./type";

export interface Wording {
  title: string;
  /** May be empty. */
  secondLine: string;
  year: string;
}

/** A way to letter a motto. */
export interface Style {
  pen: Pen;
  /** The style's effects, on letters that have their size. A heading over names gets them too. */
  finish?: (letters: Figure, hairline: number) => Figure;
  /**
   * About `WIDTH` wide. `pen` is the style's, with or without its accent. No line is
   * to be finer than `hairline`.
   */
  compose(wording: Wording, pen: Pen, hairline: number): Figure;
}

export const larger = (letters: Figure): Figure => letters.scaled(1.3);
