import { mottoLines, splitAtAbi } from "@yearbook/common/rules/prints/mottoParts";
import { LETTERING_STYLES } from "@yearbook/common/schemas/artwork";
import { expect, test } from "vitest";
import { boundsOf, drawnContours } from "../../test/artwork";
import { layOutMotto } from "./motto";

const MOTTOS = [
  ["ABIkalypse", "Nach uns die Stille."],
  ["I", ""],
  ["\u200b", "\u200b"],
  ["W".repeat(120), "王".repeat(160)],
  ["وداعا يا مدرسة 🎓 <b>", "Прощай, школа"],
];

test.each(LETTERING_STYLES)(
  "%s fills the page from edge to edge, whatever the words",
  (style) => {
    MOTTOS.forEach(([text, subline], index) => {
      const widthMm = index % 2 ? 90 : 280;
      const artwork = layOutMotto({ text, subline, year: 2027 }, { style, accent: true }, widthMm);
      const { left, top, right, bottom } = boundsOf(drawnContours(artwork).flat(2));
      expect(artwork.width).toBe(widthMm * 100);
      for (const margin of [left, top, artwork.width - right, artwork.height - bottom]) {
        expect(Math.abs(margin)).toBeLessThan(10);
      }
      expect(artwork.smallestPt).toBeLessThan(1000);
    });
  },
  60_000,
);

test.each(LETTERING_STYLES)("%s shows the second line, the year and the accent", (style) => {
  const motto = { text: "KohlrABI", subline: "Vom Acker", year: 2027 };
  const versions = [
    layOutMotto(motto, { style, accent: true }, 250),
    layOutMotto(motto, { style, accent: false }, 250),
    layOutMotto({ ...motto, year: 2028 }, { style, accent: true }, 250),
    layOutMotto({ ...motto, subline: "Vom Feld" }, { style, accent: true }, 250),
  ];
  expect(new Set(versions.map(({ shapes }) => shapes.join())).size).toBe(4);
});

test("ABI is found inside a pun, and a dash starts the second line", () => {
  const marked = (text) => splitAtAbi(text).flatMap((part) => (part.marked ? part.text : []));
  expect(["KohlrABI", "Abios", "Old habits"].map(marked)).toEqual([["ABI"], ["Abi"], []]);
  expect(mottoLines({ text: "ABIos – wir sind weg", subline: "" })).toEqual({
    title: "ABIos",
    secondLine: "wir sind weg",
  });
  expect(mottoLines({ text: "Plot twist: done", subline: "Really" }).title).toBe(
    "Plot twist: done",
  );
});
