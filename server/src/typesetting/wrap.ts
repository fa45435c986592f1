import { lettersOf } from "./runs";

type Fits = (line: string) => boolean;

function breakParagraph(paragraph: string, fits: Fits): string[] {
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
}

/** Breaks between words, and inside a word only where it fills a line. Nothing is cut off. */
export function wrapLines(text: string, fits: Fits): string[] {
  if (text.includes("\n")) return text.split("\n").flatMap((part) => wrapLines(part, fits));
  return fits(text) ? [text] : breakParagraph(text, fits);
}
