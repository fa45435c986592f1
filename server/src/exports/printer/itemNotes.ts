import type { Grid } from "@yearbook/common/schemas/printer";
import type { ItemOption } from "@yearbook/common/schemas/clothing";
import type { Words } from "./words";

export const starred = ({ name, unavailable }: ItemOption): string =>
  unavailable ? `${name} *` : name;

export const itemFacts = (
  { articleNumber, printNote, personalText, personalised }: Grid,
  words: Words,
): string[] => [
  ...(articleNumber ? [`${words.articleNumber}: ${articleNumber}`] : []),
  ...(printNote ? [`${words.print}: ${printNote}`] : []),
  ...(personalText && personalised > 0
    ? [words.personalised(personalised, personalText.label)]
    : []),
];

function belowMinimum(minimum: number, { sharesMinimumWith: others }: Grid, words: Words) {
  const below = words.belowMinimum(minimum);
  return others.length > 0 ? `${below} ${words.sharedWith(others.join(", "))}` : below;
}

export const itemWarnings = (grid: Grid, words: Words): string[] => [
  ...(grid.unavailablePieces > 0 ? [words.unavailableWarning(grid.unavailablePieces)] : []),
  ...(grid.minimum && grid.shortfall > 0 ? [belowMinimum(grid.minimum, grid, words)] : []),
];
