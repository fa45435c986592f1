/** Archive entries write `{year}` for 2027 and `{yy}` for 27. */
export const fillYear = (text: string, year: number): string =>
  text.replace(/\{(year|yy)\}/g, (_, name) => String(year).slice(name === "yy" ? -2 : 0));

export const withYear = <Entry extends { title: string; description: string }>(
  entry: Entry,
  year: number,
): Entry => ({
  ...entry,
  title: fillYear(entry.title, year),
  description: fillYear(entry.description, year),
});

/** For a reader without a class: the next summer's leavers. */
export function comingGraduationYear(now: string): number {
  const date = new Date(now);
  return date.getUTCFullYear() + (date.getUTCMonth() >= 7 ? 1 : 0);
}
