const UNITS = [
  ["GB", 2 ** 30],
  ["MB", 2 ** 20],
] as const;

export function sizeInWords(bytes: number): string {
  const [unit, size] = UNITS.find(([, least]) => bytes >= least) ?? ["kB", 2 ** 10];
  return `${Number((bytes / size).toFixed(2))} ${unit}`;
}
