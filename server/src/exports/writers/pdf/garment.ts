import { clothPaints, clothStops, type PathPaint } from "@yearbook/common/rules/prints/clothPaints";
import { BOARD, GARMENT_SHAPES, type Side } from "@yearbook/common/rules/prints/garmentShapes";
import type { Garment } from "@yearbook/common/schemas/clothing";

const GRADIENT = "gradient";
/** Where the cloth's panels begin and end on the board. */
const PANEL = [44, 156] as const;

/** Draws on a board whose corner is the origin. */
export function drawGarment(
  pdf: PDFKit.PDFDocument,
  garment: Garment,
  side: Side,
  cloth: string,
): void {
  const paints = clothPaints(cloth, GRADIENT);
  const gradient = pdf.linearGradient(PANEL[0], 0, PANEL[1], 0);
  for (const [offset, colour] of clothStops(cloth)) gradient.stop(offset, colour);
  pdf.lineJoin("round").lineCap("round");

  for (const [name, path, pair] of GARMENT_SHAPES[garment][side]) {
    const { fill, opacity = 1, stroke, strokeWidth = 1, strokeDasharray }: PathPaint = paints[name];
    for (const mirrored of pair ? [false, true] : [false]) {
      pdf.save();
      if (mirrored) pdf.transform(-1, 0, 0, 1, BOARD, 0);
      if (opacity < 1) pdf.opacity(opacity);
      if (fill !== "none") pdf.fillColor(fill === GRADIENT ? gradient : fill);
      if (stroke) pdf.strokeColor(stroke).lineWidth(strokeWidth);
      if (strokeDasharray) pdf.dash(parseFloat(strokeDasharray), {});
      pdf.path(path);
      if (fill === "none") pdf.stroke();
      else if (stroke) pdf.fillAndStroke();
      else pdf.fill();
      pdf.restore();
    }
  }
}
