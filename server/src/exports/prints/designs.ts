import { groupBy } from "@yearbook/common/rules/arrays";
import { heightMmOf } from "@yearbook/common/rules/prints/doubts";
import { inkFor } from "@yearbook/common/rules/prints/inks";
import type { Grid } from "@yearbook/common/schemas/printer";
import { designKeyOf, type PlannedPrint } from "../../views/prints";
import { safeName } from "../fileNames";
import type { DrawnJob } from "../printer/job";
import { PRINT_WORDS } from "./words";

export const ARTWORK_FOLDER = "artwork";

/** What a shop prepares once, however many items it goes on. */
export function designsOf({ prints, drawings, language }: DrawnJob) {
  const words = PRINT_WORDS[language];
  const firsts = prints.filter(
    (print, index) =>
      prints.findIndex((other) => designKeyOf(other) === designKeyOf(print)) === index,
  );
  return firsts.map((print, index) => {
    const { position, source, widthMm, picture, original } = print;
    const { artwork, names } = drawings.get(print.drawingKey)!;
    const parts = [index + 1, words.positions[position], words.sources[source], `${widthMm}mm`];
    const stem = safeName(parts.join("-").replaceAll(" ", "-").toLowerCase());
    const uploads = [
      ...(picture ? [{ name: `${stem}.${picture.format}`, file: picture }] : []),
      ...(original ? [{ name: `${stem}-original.${original.format}`, file: original }] : []),
    ];
    const drawn = artwork && { artwork, pdf: `${stem}.pdf`, svg: `${stem}.svg` };
    return {
      number: index + 1,
      print,
      uses: prints.filter((other) => designKeyOf(other) === designKeyOf(print)),
      size: words.size(widthMm, heightMmOf(print, artwork)),
      nameCount: names.length,
      drawn,
      uploads,
      fileNames: drawn ? [drawn.pdf, drawn.svg] : uploads.map(({ name }) => name),
    };
  });
}

export type Design = ReturnType<typeof designsOf>[number];

/** With the garments' colours, where the inks differ by colour. */
function inksOf(print: PlannedPrint, { rows }: Grid, { language }: DrawnJob): string {
  const words = PRINT_WORDS[language];
  const byInk = groupBy(
    rows,
    ({ colour }) => inkFor(print, colour.swatch).name || words.ownColours,
  );
  return [...byInk]
    .map(([ink, inked]) =>
      byInk.size > 1 ? words.inkOn(ink, inked.map(({ colour }) => colour.name).join(", ")) : ink,
    )
    .join("; ");
}

/** An item's prints from front to sleeves, each with its design and what the shop must know of it. */
export function printsOnGrid(grid: Grid, designs: readonly Design[], job: DrawnJob) {
  const words = PRINT_WORDS[job.language];
  return job.prints
    .filter(({ itemId }) => itemId === grid.itemId)
    .map((print) => {
      const design = designs.find(({ uses }) => uses.includes(print))!;
      const paths = design.fileNames.map((name) => `${ARTWORK_FOLDER}/${name}`);
      const facts = [
        words.sources[print.source],
        design.size,
        `${words.ink}: ${inksOf(print, grid, job)}`,
        ...(print.picture && print.ink ? [words.inInkOnly] : []),
      ];
      return {
        print,
        design,
        place: words.positions[print.position],
        facts: facts.join(" · "),
        files: paths.length > 0 ? `${words.files}: ${paths.join(", ")}` : words.noArtwork,
      };
    });
}

export type PrintOnGrid = ReturnType<typeof printsOnGrid>[number];
