import { buffer } from "node:stream/consumers";
import { setImmediate } from "node:timers/promises";
import type { Language } from "@yearbook/common/schemas/basics";
import PDFDocument from "pdfkit";
import { mainFont, type Weight } from "./fonts";
import { lettersOf, runsOf, type Run } from "./runs";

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

export const lineHeight = ({ size }: TextStyle): number => size * 1.36;

// These scripts draw letters in another order than they are typed.
const REORDERED = /[\p{Script=Devanagari}\p{Script=Bengali}\p{Script=Tamil}\p{Script=Khmer}]/u;

/** Pages that are filled from top to bottom, with text in any script. */
export class Paper {
  /** Where the next thing goes on the current page. */
  y = PAGE.top;
  private readonly pdf: PDFKit.PDFDocument;
  private readonly measured = new Map<string, (Run & { ems: number })[]>();

  constructor(title: string, language: Language, now: string) {
    this.pdf = new PDFDocument({
      size: "A4",
      margin: 0,
      font: "",
      bufferPages: true,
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

  private measure(line: string, weight: Weight = "regular") {
    const key = `${weight} ${line}`;
    let runs = this.measured.get(key);
    if (!runs) {
      runs = runsOf(line, weight).map((run) => ({
        ...run,
        ems: this.select(run, 1).widthOfString(run.text),
      }));
      this.measured.set(key, runs);
    }
    return runs;
  }

  widthOf(line: string, { size, weight }: TextStyle): number {
    return this.measure(line, weight).reduce((sum, { ems }) => sum + ems * size, 0);
  }

  /** Breaks between words, and inside a word only where it fills a line. Nothing is cut off. */
  wrap(text: string, width: number, style: TextStyle): string[] {
    const fits = (line: string) => this.widthOf(line, style) <= width;
    return text.split("\n").flatMap((paragraph) => {
      if (fits(paragraph)) return [paragraph];
      const lines = [""];
      const append = (piece: string, gap: string) => {
        const last = lines.pop()!;
        if (!last) lines.push(piece);
        else if (fits(last + gap + piece)) lines.push(last + gap + piece);
        else lines.push(last, piece);
      };
      for (const word of paragraph.split(/[ \t]+/)) {
        (fits(word) ? [word] : word.split(/(?<=-)/)).forEach((part, index) => {
          const pieces = fits(part) ? [part] : Array.from(lettersOf(part), (one) => one.segment);
          pieces.forEach((piece, at) => append(piece, index + at === 0 ? " " : ""));
        });
      }
      return lines;
    });
  }

  heightOf(text: string, width: number, style: TextStyle): number {
    return this.wrap(text, width, style).length * lineHeight(style);
  }

  /** Draws wrapped text from the top of the box, and returns its height. */
  write(text: string, box: Box, style: TextStyle): number {
    const lines = this.wrap(text, box.width, style);
    this.pdf.fillColor(style.colour ?? INK.black);
    lines.forEach((line, index) => {
      const spare = box.width - this.widthOf(line, style);
      let x = box.x + spare * { left: 0, center: 0.5, right: 1 }[box.align ?? "left"];
      const baseline = box.y + index * lineHeight(style) + style.size * 1.04;
      for (const run of this.measure(line, style.weight)) {
        const reordered = REORDERED.test(run.text);
        if (reordered) this.pdf.markContent("Span", { actual: run.text });
        // Only the main font has a bold face; the others are thickened with an outline.
        const stroke = style.weight === "bold" && run.font !== mainFont("bold");
        if (stroke) this.pdf.lineWidth(style.size / 40).strokeColor(style.colour ?? INK.black);
        this.select(run, style.size).text(run.text, x, baseline, {
          lineBreak: false,
          baseline: "alphabetic",
          fill: true,
          stroke,
        });
        if (reordered) this.pdf.endMarkedContent();
        x += run.ems * style.size;
      }
    });
    return lines.length * lineHeight(style);
  }

  /** Writes across the page at `y`, on as many pages as it takes. */
  async flow(text: string, style: TextStyle): Promise<void> {
    for (const line of this.wrap(text, PAGE.width, style)) {
      await this.makeRoom(lineHeight(style));
      this.y += this.write(line, { ...PAGE.across, y: this.y }, style);
    }
  }

  rule(y: number, thickness = 0.5, colour = INK.line): void {
    this.pdf.moveTo(PAGE.left, y).lineTo(PAGE.right, y).lineWidth(thickness).stroke(colour);
  }

  rectangle({ x, y, width }: Box, height: number, paint: { fill?: string; outline?: string }) {
    if (paint.fill) this.pdf.rect(x, y, width, height).fill(paint.fill);
    if (paint.outline) this.pdf.rect(x, y, width, height).lineWidth(0.7).stroke(paint.outline);
  }

  /** Starts a new page unless this height still fits. Returns whether it did. */
  async makeRoom(height: number): Promise<boolean> {
    if (this.y + height <= PAGE.bottom || this.y === PAGE.top) return false;
    // Other requests are answered between the pages of a long list.
    await setImmediate();
    this.pdf.addPage();
    this.y = PAGE.top;
    return true;
  }

  finish(footer: string, pageLabel: (page: number, pages: number) => string): Promise<Buffer> {
    const { count } = this.pdf.bufferedPageRange();
    const style = { size: 8, colour: INK.grey };
    const box = { ...PAGE.across, y: PAGE.footer };
    for (let page = 0; page < count; page++) {
      this.pdf.switchToPage(page);
      this.write(footer, { ...box, width: PAGE.width - 80 }, style);
      this.write(pageLabel(page + 1, count), { ...box, align: "right" }, style);
    }
    this.pdf.end();
    return buffer(this.pdf);
  }
}
