import type { Grid } from "@yearbook/common/schemas/printer";
import type { ItemOption } from "@yearbook/common/schemas/clothing";
import type { Words } from "./words";

export const starred = ({ name, unavailable }: ItemOption): string =>
  unavailable ? `${name} *` : name;

export const itemFacts = ({ articleNumber, printNote }: Grid, words: Words): string[] => [
  ...(articleNumber ? [`${words.articleNumber}: ${articleNumber}`] : []),
  ...(printNote ? [`${words.print}: ${printNote}`] : []),
];

export const itemWarnings = (grid: Grid, words: Words): string[] => [
  ...(grid.unavailablePieces > 0 ? [words.unavailableWarning(grid.unavailablePieces)] : []),
  ...(grid.minimum && grid.shortfall > 0 ? [words.belowMinimum(grid.minimum)] : []),
];
