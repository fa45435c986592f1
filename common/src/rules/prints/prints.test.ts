import fc from "fast-check";
import { expect, test } from "vitest";
import { GARMENTS } from "../../schemas/clothing";
import { doubtsAbout } from "./doubts";
import { BOARD } from "./garmentShapes";
import { contrastOf, inkFor } from "./inks";
import { placeOnGarment, positionsOf, USUAL_SIZES } from "./positions";

const cloth = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, "0")}`);

test("white for dark garments and black for light ones shows on any cloth", () => {
  fc.assert(
    fc.property(cloth, (swatch) => {
      const ink = inkFor({ ink: "Weiß", inkOnLight: "black" }, swatch);
      expect(contrastOf(swatch, ink.swatch)).toBeGreaterThan(4);
    }),
  );
});

test("a print's size on the garment follows its width, whatever its own units", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...GARMENTS),
      fc.integer({ min: 1, max: 40_000 }),
      (garment, units) => {
        const scales = positionsOf(garment).map((position) => {
          const { widthMm } = USUAL_SIZES[position];
          const [a, b, , , x] = placeOnGarment(garment, { position, widthMm }, units)!;
          expect(x).toBeGreaterThan(0);
          expect(x + a * units).toBeLessThan(BOARD);
          return ((Math.hypot(a, b) * units) / widthMm).toFixed(6);
        });
        expect(new Set(scales).size).toBe(1);
      },
    ),
  );
});

test.each([
  ["hoodie", "front", 251, [], ["print_oversize"]],
  ["tShirt", "front", 251, [], []],
  ["zipHoodie", "front", 100, [], ["print_crosses_zip"]],
  ["polo", "chest", 90, ["front"], ["prints_collide"]],
  ["bag", "leftSleeve", 80, [], ["position_missing"]],
] as const)(
  "on a %s, a print at %s that is %i mm high",
  (garment, position, heightMm, positions, codes) => {
    const print = {
      position,
      source: "motto",
      widthMm: 90,
      ink: "Gold",
      inkOnLight: null,
      picture: null,
    } as const;
    const artwork: any = { height: heightMm * 100, smallestPt: 8 };
    expect(
      doubtsAbout(print, { garment, colours: [], positions }, artwork).map(({ code }) => code),
    ).toEqual(codes);
  },
);
