import { buffer } from "node:stream/consumers";
import { sumOf } from "@yearbook/common/rules/arrays";
import type { Language } from "@yearbook/common/schemas/basics";
import PDFDocument from "pdfkit";
import { mainFont, NOTO_SANS } from "../../../typesetting/fonts";
import { featuresFor, runsOf, type Run } from "../../../typesetting/runs";
import { wrapLines } from "../../../typesetting/wrap";

type Weight = keyof typeof NOTO_SANS;

export const INK = {
  black: "#16181D",
  grey: "#5A606E",
  line: "#B9BEC9",
  tint: "#EEF0F5",
  notice: "#FFF4D6",
  warning: "#8A4B00",
};

export interface TextStyle {
  size: number;
  weight?: Weight;
  colour?: string;
}

export interface Box {
  x: number;
  y: number;
  width: number;
  align?: "left" | "center" | "right";
}

/** Widths are in ems. */
interface Line {
  runs: (Run & { ems: number; reordered: boolean })[];
  ems: number;
}

/** A4, in points. */
export const PAGE = {
  left: 42,
  right: 553,
  width: 511,
  top: 44,
  bottom: 786,
  footer: 802,
  across: { x: 42, width: 511 },
};

const lineHeight = ({ size }: TextStyle): number => size * 1.36;

const SPARE_ON_LEFT = { left: 0, center: 0.5, right: 1 };

// These scripts draw letters in another order than they are typed.
const REORDERED = /[\p{Script=Devanagari}\p{Script=Bengali}\p{Script=Tamil}\p{Script=Khmer}]/u;

/** PDFKit hands the features to fontkit, which takes more than PDFKit's type definitions say. */
const optionsFor = (run: Run) => ({ features: featuresFor(run) }) as PDFKit.Mixins.TextOptions;

/** Pages that are filled from top to bottom, with text in any script. */
export class Paper {
  /** Where the next thing goes on the current page. */
  y = PAGE.top;
  private readonly pdf: PDFKit.PDFDocument;
  private readonly measured = { regular: new Map<string, Line>(), bold: new Map<string, Line>() };
  /**
   * What each page is to show. The footer needs their number, and pages that PDFKit keeps open take
   * about twenty times this memory.
   */
  private readonly pages: (() => void)[][] = [[]];
  private page = this.pages[0]!;
  /** What is set on the page being drawn. PDFKit writes a setting out again each time it is given. */
  private pen: { fill?: string; stroke?: string; thickness?: number } = {};

  constructor(title: string, language: Language, now: string) {
    this.pdf = new PDFDocument({
      size: "A4",
      margin: 0,
      font: "",
      autoFirstPage: false,
      pdfVersion: "1.7",
      lang: language,
      displayTitle: true,
      info: { Title: title, Creator: "Yearbook Planner", CreationDate: new Date(now) },
    });
  }

  /** PDFKit takes an opened font, though its type definitions do not say so. */
  private select({ font }: Run, size: number) {
    return this.pdf.font(font as unknown as Buffer, size);
  }

  private fillWith(colour: string) {
    if (this.pen.fill !== colour) this.pdf.fillColor((this.pen.fill = colour));
    return this.pdf;
  }

  private strokeWith(colour: string, thickness: number) {
    if (this.pen.stroke !== colour) this.pdf.strokeColor((this.pen.stroke = colour));
    if (this.pen.thickness !== thickness) this.pdf.lineWidth((this.pen.thickness = thickness));
    return this.pdf;
  }

  private measure(text: string, weight: Weight = "regular"): Line {
    let line = this.measured[weight].get(text);
    if (!line) {
      const runs = runsOf(text, NOTO_SANS[weight]).map((run) => ({
        text: run.text,
        font: run.font,
        ems: this.select(run, 1).widthOfString(run.text, optionsFor(run)),
        reordered: REORDERED.test(run.text),
      }));
      line = { runs, ems: sumOf(runs, ({ ems }) => ems) };
      this.measured[weight].set(text, line);
    }
    return line;
  }

  widthOf(line: string, { size, weight }: TextStyle): number {
    return this.measure(line, weight).ems * size;
  }

  wrap(text: string, width: number, style: TextStyle): string[] {
    return wrapLines(text, (line) => this.widthOf(line, style) <= width);
  }

  heightOf(text: string, width: number, style: TextStyle): number {
    return this.wrap(text, width, style).length * lineHeight(style);
  }

  /** Draws wrapped text from the top of the box, and returns its height. */
  write(text: string, box: Box, style: TextStyle): number {
    const lines = this.wrap(text, box.width, style);
    const boxAsItIs = { ...box };
    if (text) this.page.push(() => this.drawLines(lines, boxAsItIs, style));
    return lines.length * lineHeight(style);
  }

  private drawLines(lines: string[], box: Box, style: TextStyle): void {
    const { size, weight, colour = INK.black } = style;
    this.fillWith(colour);
    lines.forEach((line, index) => {
      const { runs, ems } = this.measure(line, weight);
      let x = box.x + (box.width - ems * size) * SPARE_ON_LEFT[box.align ?? "left"];
      const baseline = box.y + index * lineHeight(style) + size * 1.04;
      for (const run of runs) {
        if (run.reordered) this.pdf.markContent("Span", { actual: run.text });
        // Only the main font has a bold face; the others are thickened with an outline.
        const stroke = weight === "bold" && run.font !== mainFont(NOTO_SANS.bold);
        if (stroke) this.strokeWith(colour, size / 40);
        this.select(run, size).text(run.text, x, baseline, {
          ...optionsFor(run),
          lineBreak: false,
          baseline: "alphabetic",
          fill: true,
          stroke,
        });
        if (run.reordered) this.pdf.endMarkedContent();
        x += run.ems * size;
      }
    });
  }

  /** Writes across the page at `y`, on as many pages as it takes. */
  async flow(text: string, style: TextStyle): Promise<void> {
    for (const line of this.wrap(text, PAGE.width, style)) {
      await this.makeRoom(lineHeight(style));
      this.y += this.write(line, { ...PAGE.across, y: this.y }, style);
    }
  }

  rule(y: number, thickness = 0.5, colour = INK.line): void {
    this.page.push(() =>
      this.strokeWith(colour, thickness).moveTo(PAGE.left, y).lineTo(PAGE.right, y).stroke(),
    );
  }

  rectangle({ x, y, width }: Box, height: number, paint: { fill?: string; outline?: string }) {
    this.page.push(() => {
      if (paint.fill) this.fillWith(paint.fill).rect(x, y, width, height).fill();
      if (paint.outline) this.strokeWith(paint.outline, 0.7).rect(x, y, width, height).stroke();
    });
  }

  /** For drawings. They are painted at the end, and what they set or transform ends with them. */
  draw(paint: (pdf: PDFKit.PDFDocument) => void): void {
    this.page.push(() => {
      paint(this.pdf.save());
      this.pdf.restore();
    });
  }

  /** Starts a new page unless this height still fits. Returns whether it did. */
  async makeRoom(height: number): Promise<boolean> {
    if (this.y + height <= PAGE.bottom || this.y === PAGE.top) return false;
    this.pages.push((this.page = []));
    this.y = PAGE.top;
    return true;
  }

  finish(footer: string, pageLabel: (page: number, pages: number) => string): Promise<Buffer> {
    const style = { size: 8, colour: INK.grey };
    const box = { ...PAGE.across, y: PAGE.footer };
    for (const [index, page] of this.pages.entries()) {
      this.page = page;
      this.write(footer, { ...box, width: PAGE.width - 80 }, style);
      this.write(pageLabel(index + 1, this.pages.length), { ...box, align: "right" }, style);
      this.pdf.addPage();
      this.pen = {};
      for (const paint of page.splice(0)) paint();
    }
    this.pdf.end();
    return buffer(this.pdf);
  }
}
