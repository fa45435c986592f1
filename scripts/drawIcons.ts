// Draws client/assets from the logo's shapes: npx tsx scripts/drawIcons.ts
import sharp from "sharp";
import logo from "../client/src/components/icons/logo.json";

const shapes = logo.shapes.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join("");
const ground = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${logo.ground}"/>`;

const ICONS = {
  // Phones round the corners themselves.
  icon: { size: 1024, drawing: ground(0) + shapes },
  // Android crops this layer to its middle two thirds, in any shape.
  adaptiveIcon: { size: 1024, drawing: `<g transform="translate(20 20) scale(.6)">${shapes}</g>` },
  roundedIcon: { size: 512, drawing: ground(24) + shapes },
};

for (const [name, { size, drawing }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`client/assets/${name}.png`);
}
