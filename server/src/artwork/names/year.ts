import { sumOf } from "@yearbook/common/rules/arrays";
import { Figure } from "../figure";
import { HAIRLINE } from "../sheet";
import { digitContours, stretchesOf } from "./digits";
import type { Area, Filling } from "./filling";
import { pack, scatter } from "./packing";
import { GAP, ROW_HEIGHT, widthOf, type Slot, type Tag } from "./tags";

/** Fewer rows than this cannot draw a digit. */
const LEAST_ROWS = 28;
/** A small class is repeated up to about this many names. */
const ENOUGH_NAMES = 100;
/** The share of the rows' length that must be letters for the digits to have clean edges. */
const WELL_FILLED = 0.85;
const MOST_TRIES = 6;

/** The names inside the last two digits of the year, with a line drawn round them. */
export function fillYear(tags: Tag[], year: number, area: Area): Filling | undefined {
  const line = Math.max(area.width * 0.0065, HAIRLINE);
  const margin = line * 2;
  const width = area.width - 2 * margin;
  const height = Math.min(area.width * 1.04, area.mostHeight) - 2 * margin;
  const top = area.top + margin;

  function fit(rounds: number) {
    for (let rows = LEAST_ROWS; height / rows / ROW_HEIGHT >= area.leastSize; rows++) {
      const size = height / rows / ROW_HEIGHT;
      const contours = digitContours(year, width, rows);
      const slots = Array.from({ length: rows }, (_, row) =>
        stretchesOf(contours, row).map(({ x, width }): Slot => ({
          x: margin + x,
          y: top + (row * height) / rows,
          width,
          tags: [],
        })),
      ).flat();
      if (!pack(slots, tags, rounds, size)) continue;
      const filled =
        ((widthOf(tags) + GAP) * rounds) / sumOf(slots, (slot) => slot.width / size + GAP);
      const gaps = slots.filter((slot) => slot.tags.length === 0).length;
      return { slots, size, contours, rows, merit: filled - gaps * 0.02 };
    }
  }

  // Every further round of all the names makes the type smaller, and the edges finer.
  let best: ReturnType<typeof fit>;
  const rounds = Math.max(1, Math.round(ENOUGH_NAMES / tags.length));
  const step = Math.ceil(rounds / 4);
  for (let tries = 0; tries < MOST_TRIES && (best?.merit ?? 0) < WELL_FILLED; tries++) {
    // A class that can fill the digits alone is repeated only if that leaves gaping holes.
    if (best && rounds === 1 && best.merit > 0.7) break;
    const found = fit(rounds + tries * step);
    if (!found) break;
    if (!best || found.merit > best.merit) best = found;
  }
  // A small print may have no room for repeats.
  for (let fewer = rounds >> 1; !best && fewer > 0; fewer >>= 1) {
    best = fit(fewer);
  }
  if (!best) return;

  const { slots, size, contours, rows } = best;
  slots.forEach((slot, index) => scatter(index) < 0.5 && slot.tags.reverse());
  const inside = Figure.filled(
    contours.map((points) =>
      points.map(({ x, y }) => ({ x: margin + x, y: top + (y * height) / rows })),
    ),
  );
  return {
    slots,
    size,
    frame: inside.ring(margin - line, line, "sharp"),
    bottom: top + height + margin,
  };
}
