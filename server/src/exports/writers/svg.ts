import { pathsOf, UNITS_PER_MM } from "@yearbook/common/rules/prints/artwork";
import type { Artwork } from "@yearbook/common/schemas/artwork";

/** Black outlines at their real size. */
export function writeSvg(artwork: Artwork): Buffer {
  const { width, height } = artwork;
  const size = `width="${width / UNITS_PER_MM}mm" height="${height / UNITS_PER_MM}mm"`;
  const lines = [
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}">`,
    '<g fill="#000000">',
    ...pathsOf(artwork).map((path) => `<path d="${path}"/>`),
    "</g></svg>\n",
  ];
  return Buffer.from(lines.join("\n"));
}
