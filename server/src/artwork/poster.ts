import { POSTER_LOOKS, SUNBURST } from "@yearbook/common/rules/mottos/poster";
import { pathsOf } from "@yearbook/common/rules/prints/artwork";
import type { Lettering } from "@yearbook/common/schemas/prints";
import { letterMotto } from "./lettering";
import { caption, SMALL_CAPITALS, WIDTH } from "./lettering/type";
import type { Motto } from "./recipe";
import { Sheet } from "./sheet";

export interface Poster {
  heading: string;
  /** One fills the poster; several stand side by side. */
  mottos: Motto[];
  footer: string;
  lettering: Lettering;
}

const PIXELS = 1080;
const MARGIN = WIDTH * 0.09;
const GAP = WIDTH * 0.06;
/** The room above and below the mottos, for heading and footer. */
const BAND = WIDTH * 0.17;

/** An SVG of outlines only, so that nobody's words are ever markup. */
export function drawPoster({ heading, mottos, footer, lettering }: Poster): string {
  const columns = mottos.length > 3 ? 2 : 1;
  const rows = Math.ceil(mottos.length / columns);
  const height = WIDTH * Math.max(1, 0.2 + rows * 0.35);
  const cell = {
    width: (WIDTH - 2 * MARGIN + GAP) / columns,
    height: (height - 2 * BAND + GAP) / rows,
  };
  const sheet = new Sheet();
  mottos.forEach((motto, index) => {
    const row = Math.floor(index / columns);
    const inRow = Math.min(columns, mottos.length - row * columns);
    const x = WIDTH / 2 + ((index % columns) - (inRow - 1) / 2) * cell.width;
    const y = height / 2 + (row - (rows - 1) / 2) * cell.height;
    const figure = letterMotto(motto, lettering, WIDTH);
    sheet.addFigure(figure.fitted(cell.width - GAP, cell.height - GAP).moved(x, y));
  });
  sheet.addFigure(caption(heading, SMALL_CAPITALS, 0.048).moved(WIDTH / 2, BAND / 2));
  sheet.addFigure(caption(footer, SMALL_CAPITALS, 0.03).moved(WIDTH / 2, height - BAND / 2));

  const { ground, ink } = POSTER_LOOKS[lettering.style];
  const size = `width="${PIXELS}" height="${Math.round((PIXELS * height) / WIDTH)}"`;
  const rays = `translate(${(WIDTH - height) / 2}) scale(${height / 100})`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${WIDTH} ${height}">
    <rect width="100%" height="100%" fill="${ground}"/>
    <path d="${SUNBURST.path}" transform="${rays}" fill="${ink}" opacity="${SUNBURST.opacity}"/>
    <path d="${pathsOf(sheet.finish(WIDTH, height)).join("")}" fill="${ink}"/>
  </svg>`;
}
