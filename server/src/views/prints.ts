import type { Finding, Print } from "@yearbook/common/schemas/prints";
import { digest } from "../adapters/secrets";
import type { Motto, Recipe } from "../artwork/recipe";
import type { Db } from "../models/database/database";
import { printFilesOf, type PrintFileRow } from "../models/prints/printFiles";
import { printsOn, type StoredPrint } from "../models/prints/prints";

/** What a round's prints are made of. */
export interface Material {
  /** Its text is empty until the class has decided. */
  motto: Motto;
  names: string[];
}

export type Design = Pick<
  Print,
  "source" | "position" | "widthMm" | "style" | "accent" | "text" | "subline" | "layout" | "heading"
>;

export interface Plan {
  /** Null for a picture, and where something is lacking. */
  recipe: Recipe | null;
  lack: Finding | null;
  drawingKey: string;
}

export interface PlannedPrint extends StoredPrint, Plan {
  picture: PrintFileRow | null;
  original: PrintFileRow | null;
}

function recipeOf(design: Design, { motto, names }: Material): Recipe | null {
  const { source, style, accent, widthMm, text, subline, layout, heading, position } = design;
  if (source === "names" && names.length > 0) {
    // Without a heading the style changes nothing, so it must not make another design of it.
    const lettering = heading ? { style, accent } : ({ style: "block", accent: false } as const);
    return { source, names, layout, heading, year: motto.year, position, widthMm, ...lettering };
  }
  const words = text ? { text, subline, year: motto.year } : motto;
  return source === "motto" && words.text ? { source, ...words, style, accent, widthMm } : null;
}

export function planOf(design: Design & { pictureId?: string | null }, material: Material): Plan {
  const { source, widthMm, pictureId } = design;
  const recipe = recipeOf(design, material);
  return {
    recipe,
    lack: recipe || pictureId ? null : { code: `print_needs_${source}`, details: {} },
    drawingKey: digest(JSON.stringify(recipe ?? [source, widthMm, pictureId])),
  };
}

/** Equal for prints that a shop makes from the same files, in the same place. */
export const designKeyOf = ({ position, drawingKey, originalId }: PlannedPrint): string =>
  `${position} ${drawingKey} ${originalId}`;

/** Equal for prints that also have the same inks. */
export const printKeyOf = (print: PlannedPrint): string =>
  JSON.stringify([designKeyOf(print), print.ink, print.inkOnLight]);

/** The prints on these items. `materialFor` is asked only if there are any. */
export async function plannedPrints(
  db: Db,
  itemIds: readonly string[],
  materialFor: (designs: readonly Design[]) => Material | Promise<Material>,
): Promise<PlannedPrint[]> {
  const prints = await printsOn(db, itemIds);
  if (!prints[0]) return [];
  const material = await materialFor(prints);
  const hasFiles = prints.some(({ source }) => source === "picture");
  const files = hasFiles ? await printFilesOf(db, prints[0].classId) : [];
  const fileOf = (wanted: string | null) => files.find(({ id }) => id === wanted) ?? null;
  return prints.map((print) => ({
    ...print,
    ...planOf(print, material),
    picture: fileOf(print.pictureId),
    original: fileOf(print.originalId),
  }));
}

export const positionsOn = (itemId: string, prints: readonly StoredPrint[]) =>
  prints.flatMap((print) => (print.itemId === itemId ? print.position : []));
