import { buffer } from "node:stream/consumers";
import { mapPlaces } from "@yearbook/common/rules/prints/artwork";
import type { Artwork } from "@yearbook/common/schemas/artwork";
import PDFDocument from "pdfkit";
import { UNITS_PER_POINT } from "../../../artwork/sheet";

const NUMBERS_TAKEN: Record<string, number> = { m: 2, l: 2, q: 4, c: 6 };

/** A shape's relative path data as PDF's operators, which are absolute and know no quadratic curve. */
function operatorsOf(shape: string): string {
  let operators = "";
  let pen = [0, 0];
  let start = pen;
  for (const [, letter = "", rest = ""] of shape.matchAll(/([mlqcz])([-\d ]*)/g)) {
    if (letter === "z") {
      operators += "h\n";
      pen = start;
    }
    const steps = rest.match(/-?\d+/g) ?? [];
    while (steps.length > 0) {
      let points = steps
        .splice(0, NUMBERS_TAKEN[letter])
        .map((step, index) => pen[index % 2]! + Number(step));
      const end = points.slice(-2);
      if (letter === "q") {
        const controls = [...pen, ...end].map((from, index) =>
          Math.round((from + 2 * points[index % 2]!) / 3),
        );
        points = [...controls, ...end];
      }
      operators += `${points.join(" ")} ${letter === "q" ? "c" : letter}\n`;
      pen = end;
      if (letter === "m") start = end;
    }
  }
  return operators;
}

/** Fills the artwork in the current colour. PDFKit's own `path` would parse each glyph anew. */
function fillOperators(artwork: Artwork): string {
  const shapes = artwork.shapes.map(operatorsOf);
  return mapPlaces(artwork, (shape, x, y) => `q 1 0 0 1 ${x} ${y} cm\n${shapes[shape]}f Q`).join(
    "\n",
  );
}

/** For drawing an artwork many times in one document, which then holds its outlines once. */
export function artworkStamp(artwork: Artwork) {
  let form: PDFKit.PDFKitReference | undefined;
  return (pdf: PDFKit.PDFDocument, ink: string): void => {
    if (!form) {
      form = pdf.ref({
        Type: "XObject",
        Subtype: "Form",
        BBox: [0, 0, artwork.width, artwork.height],
      });
      form.end(Buffer.from(fillOperators(artwork)));
    }
    const name = `Artwork${form.id}`;
    pdf.page.xobjects[name] = form;
    pdf.fillColor(ink).addContent(`/${name} Do`);
  };
}

/** Outlines in PDF's default black, which prints from the black plate alone, on a page of the print's size. */
export function writeArtworkPdf(artwork: Artwork, title: string, now: string): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: [artwork.width / UNITS_PER_POINT, artwork.height / UNITS_PER_POINT],
    margin: 0,
    font: "",
    info: { Title: title, Creator: "Yearbook Planner", CreationDate: new Date(now) },
  });
  pdf.scale(1 / UNITS_PER_POINT);
  pdf.addContent(fillOperators(artwork)).end();
  return buffer(pdf);
}
