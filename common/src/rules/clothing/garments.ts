import type { Garment } from "../../schemas/clothing";

// The first match wins: a "zip hoodie" is no plain hoodie, and a "polo shirt" no T-shirt.
const HINTS: [Garment, RegExp][] = [
  ["zipHoodie", /zip|jacke/i],
  ["hoodie", /hood|kapuze/i],
  ["sweatshirt", /sweat|pull|crew|jumper/i],
  ["polo", /polo/i],
  ["tShirt", /shirt|\btee\b/i],
  ["bag", /bag|tote|beutel|tasche/i],
];

export const guessGarment = (name: string): Garment =>
  HINTS.find(([, hint]) => hint.test(name))?.[0] ?? "other";
