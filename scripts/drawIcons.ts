// Draws the app's icons from the logo's shapes: npx tsx scripts/drawIcons.ts
import sharp from "sharp";
import logo from "../client/src/components/icons/logo.json";

const shapes = logo.shapes.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join("");
const ground = (radius: number) =>
  `<rect width="100" height="100" rx="${radius}" fill="${logo.ground}"/>`;

const shrunk = (scale: number) =>
  `<g transform="translate(${50 - 50 * scale} ${50 - 50 * scale}) scale(${scale})">${shapes}</g>`;

const ICONS = {
  // Phones round the corners themselves.
  "assets/icon": { size: 1024, drawing: ground(0) + shapes },
  "public/icons/touch180": { size: 180, drawing: ground(0) + shapes },
  // Android crops these to their middle, in any shape.
  "assets/adaptiveIcon": { size: 1024, drawing: shrunk(0.6) },
  "public/icons/maskable512": { size: 512, drawing: ground(0) + shrunk(0.8) },
  "assets/roundedIcon": { size: 512, drawing: ground(24) + shapes },
  // Chromium asks for it at each change of screen; the build gives it a name that can be cached.
  "assets/favicon": { size: 48, drawing: ground(24) + shapes },
  "public/icons/icon192": { size: 192, drawing: ground(24) + shapes },
  "public/icons/icon512": { size: 512, drawing: ground(24) + shapes },
  // Android's status bar shows only a white outline.
  "assets/notificationIcon": { size: 96, drawing: shrunk(1.2).replace(/#\w{6}/g, "#FFFFFF") },
};

for (const [name, { size, drawing }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(`client/${name}.png`);
}
