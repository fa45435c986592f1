// PostgreSQL refuses NUL, XML (and so a workbook) refuses most other control characters, and
// direction overrides would flip the text that follows a name. Soft hyphens and the other
// invisible marks come with pasted text, and would make equal words differ.
const UNPRINTABLE =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffe\uffff\ud800-\udfff]/gu;

const printable = (text: string) => text.replace(UNPRINTABLE, "").normalize("NFC");

export const cleanLine = (text: string): string => printable(text).replace(/\s+/g, " ").trim();

export const cleanParagraphs = (text: string): string =>
  printable(text)
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, "\n")
    .trim();
