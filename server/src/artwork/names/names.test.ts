import { LETTERING_STYLES, NAMES_LAYOUTS } from "@yearbook/common/schemas/artwork";
import {
  areaPaths,
  FillRule,
  intersect,
  makePath,
  pointInPolygon,
  PointInPolygonResult,
} from "clipper2-ts";
import fc from "fast-check";
import { expect, test } from "vitest";
import { boundsOf, drawnContours } from "../../../test/artwork";
import { hasPublicData, publicNames } from "../../../test/publicData";
import { setLine } from "../../typesetting/glyphs";
import { FACES } from "../faces";
import { layOutNames, type NamesDesign } from ".";

const WORDS = [
  ..."Al Mia Jörg Özdemir Maximilian Schmidt-Wellenburg Yılmaz Nguyễn Ặng D'Agostino J. fifi".split(
    " ",
  ),
  ..."Шевченко Σοφία محمد علي דוד 王 민준 श्रीकृष्ण হোসেন น้ำผึ้ง ស្រីពៅ 🎓".split(" "),
];
const name = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 3 })
  .map((words) => words.join(" "));
const BACK: NamesDesign = {
  layout: "year",
  heading: "",
  year: 2027,
  style: "block",
  accent: true,
  widthMm: 280,
  mostHeightMm: 350,
};

/** Points are rounded to whole units. */
const SLACK = 2;

function expectPromisesKept(names: string[], design: NamesDesign, artwork) {
  const boxes = artwork.names.map(([index, x, y, width, height]) => ({
    index,
    left: x,
    top: y,
    right: x + width,
    bottom: y + height,
    glyphs: 0,
  }));
  const times = names.map((_, index) => boxes.filter((box) => box.index === index).length);
  expect(new Set(times)).toEqual(new Set([boxes.length / names.length]));
  expect(times[0]).toBeGreaterThan(0);
  expect(artwork.smallestPt).toBeGreaterThanOrEqual(8);
  expect(artwork.width).toBe(design.widthMm * 100);
  expect(artwork.height).toBeLessThanOrEqual(design.mostHeightMm * 100);

  const drawn = drawnContours(artwork);
  const ink = boundsOf(drawn.flat(2));
  expect(Math.min(ink.left, ink.top)).toBeGreaterThanOrEqual(-SLACK);
  expect(Math.abs(ink.right - artwork.width)).toBeLessThanOrEqual(SLACK);
  expect(ink.bottom).toBeLessThanOrEqual(artwork.height + SLACK);

  const overlap = (a, b) =>
    a.left + SLACK < b.right &&
    b.left + SLACK < a.right &&
    a.top + SLACK < b.bottom &&
    b.top + SLACK < a.bottom;
  expect(boxes.filter((a) => boxes.some((b) => a !== b && overlap(a, b)))).toEqual([]);

  // Each box holds all of its name's glyphs, whole, and is touched by nothing else.
  const figures = drawn.splice(0, design.heading ? 2 : 1);
  for (const glyph of drawn.map((contours) => boundsOf(contours.flat()))) {
    for (const box of boxes.filter((box) => overlap(box, glyph))) {
      const outside = Math.max(
        box.left - glyph.left,
        glyph.right - box.right,
        box.top - glyph.top,
        glyph.bottom - box.bottom,
      );
      box.glyphs += outside <= SLACK ? 1 : NaN;
    }
  }
  expect(boxes.map(({ glyphs }) => glyphs)).toEqual(
    boxes.map(({ index }) => setLine(names[index], FACES.narrow).glyphs.length),
  );
  const paths = boxes.map(({ left, top, right, bottom }) =>
    makePath([left, top, right, top, right, bottom, left, bottom]),
  );
  expect(intersect(paths, figures.flat(), FillRule.NonZero)).toEqual([]);
  if (design.layout === "block") return;

  // Inside a digit means within both edges of its line. A hole lies within four edges.
  const frame = figures.at(-1)!;
  for (const { left: x, top: y } of boxes) {
    const around = frame.filter(
      (edge) => pointInPolygon({ x, y }, edge) === PointInPolygonResult.IsInside,
    );
    expect(around).toHaveLength(2);
  }
  return (
    areaPaths(paths) /
    (artwork.width * (boundsOf(frame.flat()).bottom - boundsOf(frame.flat()).top))
  );
}

test("no name is missing, cut, overlapping, too small or outside its shape", () => {
  let laidOut = 0;
  const design = fc.record({
    layout: fc.constantFrom(...NAMES_LAYOUTS),
    heading: fc.constantFrom("", "ABI 27", "Die Überlebenden"),
    year: fc.integer({ min: 2020, max: 2099 }),
    style: fc.constantFrom(...LETTERING_STYLES),
    accent: fc.boolean(),
    widthMm: fc.integer({ min: 150, max: 400 }),
    mostHeightMm: fc.constantFrom(250, 350),
  });
  fc.assert(
    fc.property(
      fc.array(name, { minLength: 1, maxLength: 300, size: "max" }),
      design,
      (names, design) => {
        const artwork = layOutNames(names, design);
        fc.pre(artwork !== undefined);
        laidOut++;
        expectPromisesKept(names, design, artwork);
      },
    ),
    { numRuns: 40, maxSkipsPerRun: 1, endOnFailure: true },
  );
  expect(laidOut).toBe(40);
}, 120_000);

test.skipIf(!hasPublicData).each([
  [20, 2027],
  [130, 2028],
  [300, 2031],
])(
  "%i public names cover the digits of %i (skipped without the public sample files)",
  (count, year) => {
    const names = publicNames(count).map(({ firstName, surname }) => `${firstName} ${surname}`);
    const design = { ...BACK, year };
    expect(expectPromisesKept(names, design, layOutNames(names, design))).toBeGreaterThan(0.48);
  },
  60_000,
);

test.each(NAMES_LAYOUTS)("a single name fills a %s, and 300 do not fit a chest", (layout) => {
  const design = { ...BACK, layout };
  expectPromisesKept(["Mia Kühn"], design, layOutNames(["Mia Kühn"], design));
  const chest = { ...design, widthMm: 90, mostHeightMm: 120 };
  expect(layOutNames(Array(300).fill("Maximilian Kühn"), chest)).toBeUndefined();
});

test("a block keeps the order of the list", () => {
  const { names } = layOutNames(WORDS, { ...BACK, layout: "block" })!;
  const read = [...names].sort((a, b) => a[2] - b[2] || a[1] - b[1]);
  expect(read.map(([index]) => index)).toEqual(WORDS.map((_, index) => index));
});
