import type { Artwork, NameBox } from "@yearbook/common/schemas/artwork";
import { UNITS_PER_MM } from "@yearbook/common/rules/prints/artwork";
import type { PathCommand } from "fontkit";
import type { Outline } from "../typesetting/glyphs";
import type { Figure } from "./figure";

export const UNITS_PER_POINT = (UNITS_PER_MM * 25.4) / 72;
/** The finest line that a shop can print. */
export const HAIRLINE = Math.ceil(UNITS_PER_POINT);

const LETTERS = {
  moveTo: "m",
  lineTo: "l",
  quadraticCurveTo: "q",
  bezierCurveTo: "c",
  closePath: "z",
};

/** Path data in whole steps from the pen's place, so that it can be drawn anywhere. */
function relativePath(commands: readonly PathCommand[], scale: number): string {
  let path = "";
  let pen = [0, 0];
  let start = pen;
  let previous = "";
  for (const { command, args } of commands) {
    const numbers = args.map((number) => Math.round(number * scale));
    const letter = LETTERS[command];
    path += letter === previous && letter !== "m" ? " " : letter;
    path += numbers.map((number, index) => number - pen[index % 2]!).join(" ");
    pen = command === "closePath" ? start : numbers.slice(-2);
    if (command === "moveTo") start = pen;
    previous = letter;
  }
  return path.replaceAll(" -", "-");
}

/** Collects what is drawn into an `Artwork`, in which each glyph's shape stands once. */
export class Sheet {
  readonly names: NameBox[] = [];
  private readonly shapes: string[] = [];
  private readonly places: number[] = [];
  private readonly known = new Map<Outline, Map<number, number>>();
  private smallestType = Infinity;

  addFigure(figure: Figure): void {
    const commands = figure.merged().contours.flatMap((points): PathCommand[] => [
      ...points.map(({ x, y }, index): PathCommand => ({
        command: index ? "lineTo" : "moveTo",
        args: [x, y],
      })),
      { command: "closePath", args: [] },
    ]);
    if (commands.length > 0)
      this.places.push(this.shapes.push(relativePath(commands, 1)) - 1, 0, 0);
    this.smallestType = Math.min(this.smallestType, figure.typeSize);
  }

  addGlyph(outline: Outline, size: number, x: number, y: number): void {
    const sizes = this.known.get(outline) ?? new Map<number, number>();
    if (!sizes.has(size)) {
      this.known.set(
        outline,
        sizes.set(size, this.shapes.push(relativePath(outline.commands, size)) - 1),
      );
      this.smallestType = Math.min(this.smallestType, size);
    }
    this.places.push(sizes.get(size)!, Math.round(x), Math.round(y));
  }

  finish(width: number, height: number): Artwork {
    const { shapes, places, names } = this;
    const smallestPt = Math.floor((this.smallestType / UNITS_PER_POINT) * 10) / 10;
    return { width, height: Math.ceil(height), shapes, places, names, smallestPt };
  }
}
