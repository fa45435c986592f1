import { FACES } from "../faces";
import { Figure } from "../figure";
import { letter } from "../lettering/type";
import { rectangle, ruled } from "../shapes";
import { HAIRLINE } from "../sheet";
import type { Area, Filling } from "./filling";
import { GAP, ROW_HEIGHT, widthOf, type Tag } from "./tags";

/** The share of the width that the emptiest row should fill. */
const EVEN_ENOUGH = 0.82;

/** The names in their order, in rows of up to `ems` that are as equally full as can be. */
function breakRows(tags: Tag[], ems: number): Tag[][] | undefined {
  const best = [{ cost: 0, from: 0 }];
  for (let end = 1; end <= tags.length; end++) {
    best[end] = { cost: Infinity, from: 0 };
    let used = -GAP;
    for (let from = end - 1; from >= 0 && (used += tags[from]!.width + GAP) <= ems; from--) {
      const cost = best[from]!.cost + (ems - used) ** 2;
      if (cost < best[end]!.cost) best[end] = { cost, from };
    }
    if (best[end]!.cost === Infinity) return;
  }
  const rows = [];
  for (let end = tags.length; end > 0; end = best[end]!.from)
    rows.unshift(tags.slice(best[end]!.from, end));
  return rows;
}

/** The names as a justified block between two rules, with the year in the lower one. */
export function fillBlock(tags: Tag[], year: number, area: Area): Filling | undefined {
  const { width, top, leastSize } = area;
  const thickness = Math.max(width * 0.006, HAIRLINE);
  const air = width * 0.022;
  const number = letter(String(year), { face: FACES.slab, spacing: 0.15 }).fitted(
    width,
    Math.max(width * 0.045, 8 * HAIRLINE),
  );
  const first = top + thickness + air;
  const room = area.mostHeight - thickness - 2 * air - number.bounds.height;

  // No taller than wide, unless the names would get too small for that.
  const roomy = Math.sqrt(
    (width * Math.min(room, width * 0.9)) / (widthOf(tags) * ROW_HEIGHT * 1.2),
  );
  const largest = Math.max(leastSize, Math.min(width / 17, roomy));
  const sizes = [];
  for (let size = largest; size > leastSize; size *= 0.985) sizes.push(size);

  let best;
  for (const size of [...sizes, leastSize]) {
    // Smaller type gives more even rows, and is worth more where the rows are still ragged.
    if (best && size < best.firstSize * (best.emptiest < EVEN_ENOUGH ? 0.55 : 0.88)) break;
    const rows = breakRows(tags, width / size);
    if (!rows || rows.length * ROW_HEIGHT * size > room) continue;
    const emptiest = Math.min(...rows.map(widthOf)) / (width / size);
    const firstSize: number = best?.firstSize ?? size;
    if (!best || emptiest > best.emptiest) best = { rows, size, emptiest, firstSize };
  }
  if (!best) return;

  const { rows, size } = best;
  const step = Math.min(ROW_HEIGHT * 1.06 * size, room / rows.length);
  const last = first + (rows.length - 1) * step + ROW_HEIGHT * size;
  const foot = ruled(number, width, thickness).moved(
    width / 2,
    last + air + number.bounds.height / 2,
  );
  return {
    slots: rows.map((tags, row) => ({ x: 0, y: first + row * step, width, tags })),
    size,
    frame: Figure.of(rectangle(0, top, width, top + thickness), foot),
    bottom: foot.bounds.bottom,
  };
}
