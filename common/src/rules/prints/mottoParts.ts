import type { TextPart } from "../mottos/marks";

/** With the apostrophe that printers use. */
const oneLine = (text: string) => text.replace(/\s+/g, " ").replaceAll("'", "’").trim();

/** A motto without a second line of its own often has one after a dash or a colon. */
export function mottoLines({ text, subline }: { text: string; subline: string }) {
  const [, before, after] = (!subline && /^(.+?)(?: [-–—]|:) (.+)$/.exec(oneLine(text))) || [];
  return { title: before ?? oneLine(text), secondLine: after ?? oneLine(subline) };
}

/** Marks "ABI" or "Abi". In lower case it is more often chance, as in "habit". */
export const splitAtAbi = (text: string): TextPart[] =>
  text
    .split(/(ABI|Abi)(?!\p{M})/u)
    .map((part, index) => ({ text: part, marked: index % 2 === 1 }))
    .filter((part) => part.text);
