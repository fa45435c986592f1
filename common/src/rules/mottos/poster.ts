import type { LetteringStyle } from "../../schemas/artwork";

/** The same in light and dark, on screen and in a shared picture. Each pair has a contrast of 4.5. */
export const POSTER_LOOKS: Record<LetteringStyle, { ground: string; ink: string }> = {
  college: { ground: "#7A1228", ink: "#FFF1D0" },
  block: { ground: "#B81414", ink: "#FFFFFF" },
  script: { ground: "#17356E", ink: "#FFF1D0" },
  retro: { ground: "#5A1F78", ink: "#FFD35C" },
  marker: { ground: "#FFD23F", ink: "#1B1B22" },
  badge: { ground: "#0F4D3A", ink: "#FFF1D0" },
  classic: { ground: "#14203F", ink: "#F3D488" },
  arcade: { ground: "#261A6B", ink: "#7DF9C6" },
};

const RAYS = 18;

const onCircle = (step: number) => {
  const angle = (step * Math.PI) / RAYS;
  return `${Math.round(50 + 100 * Math.sin(angle))} ${Math.round(50 - 100 * Math.cos(angle))}`;
};

/** Rays behind the lettering, in its ink. They fill a square of 100. */
export const SUNBURST = {
  path: Array.from(
    { length: RAYS },
    (_, ray) => `M50 50L${onCircle(2 * ray - 0.5)}L${onCircle(2 * ray + 0.5)}z`,
  ).join(""),
  opacity: 0.055,
};
