import { PRINT_LIMITS } from "@yearbook/common/limits/prints";
import { USUAL_SIZES } from "@yearbook/common/rules/prints/positions";
import type { Drawing, Finding } from "@yearbook/common/schemas/prints";
import { layOutMotto } from "./motto";
import { layOutNames } from "./names";
import { tagOf } from "./names/tags";
import type { NamesRecipe, Recipe } from "./recipe";

const WIDTH_STEP_MM = 10;
/** No script needs a name shrunk further than this to fit its row; piled-up accents do. */
const LEAST_SCALE = 0.5;

function layOut(recipe: NamesRecipe) {
  const { mostWidthMm, mostHeightMm } = USUAL_SIZES[recipe.position];
  // A press that prints wider than usual also prints taller.
  const stretch = Math.max(1, recipe.widthMm / mostWidthMm);
  return layOutNames(recipe.names, { ...recipe, mostHeightMm: Math.floor(mostHeightMm * stretch) });
}

/** The smallest change that was tried and makes the names fit. A usual size comes first. */
function adviceFor(recipe: NamesRecipe): Finding {
  const leastPt = PRINT_LIMITS.leastTypePt;
  const tall = recipe.names.find((name, index) => tagOf(name, index).scale < LEAST_SCALE);
  if (tall) return { code: "name_too_tall", details: { name: tall } };
  const usual = USUAL_SIZES[recipe.position].mostWidthMm;
  const widest = Math.min(PRINT_LIMITS.mostWidthMm, usual * 1.4);
  for (const most of [usual, widest]) {
    for (const layout of new Set([recipe.layout, "block"] as const)) {
      const fits = (widthMm: number) => layOut({ ...recipe, layout, widthMm });
      let widthMm = Math.max(recipe.widthMm, Math.floor(most));
      if (!fits(widthMm)) continue;
      for (let step = 8 * WIDTH_STEP_MM; step >= WIDTH_STEP_MM; step /= 2) {
        while (widthMm - step >= recipe.widthMm && fits(widthMm - step)) widthMm -= step;
      }
      const code = layout === recipe.layout ? "names_need_width" : "names_need_block";
      return { code, details: { leastPt, widthMm } };
    }
  }
  return { code: "names_too_many", details: { leastPt, count: recipe.names.length } };
}

/** The screen, the proof and the artwork all come from here. */
export function draw(recipe: Recipe): Drawing {
  if (recipe.source === "motto") {
    return { artwork: layOutMotto(recipe, recipe, recipe.widthMm), names: [], problem: null };
  }
  const artwork = layOut(recipe) ?? null;
  return { artwork, names: recipe.names, problem: artwork ? null : adviceFor(recipe) };
}
