import type { Figure } from "../figure";
import type { Slot } from "./tags";

/** The room for the names, below any heading. */
export interface Area {
  width: number;
  top: number;
  mostHeight: number;
  /** The type size that the rows must have at least. */
  leastSize: number;
}

/** Names dealt out to slots, and what is drawn around them. */
export interface Filling {
  slots: Slot[];
  size: number;
  frame: Figure;
  bottom: number;
}
