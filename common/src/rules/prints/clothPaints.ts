/** How a path is painted, in SVG's words. */
export interface PathPaint {
  fill: string;
  opacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
}

/** For a colour whose shade nobody has picked. */
export const UNDYED = "#c9ccd3";

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** Towards white for a positive share, towards black for a negative one. */
function tint(hex: string, share: number): string {
  const target = share > 0 ? 255 : 0;
  const mixed = channels(hex).map((value) =>
    Math.round(value + (target - value) * Math.abs(share)),
  );
  return `#${mixed.map((value) => value.toString(16).padStart(2, "0")).join("")}`;
}

/** As WCAG counts it: from 0 to 1. */
export function luminanceOf(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channels(hex).map((value) => (value / 255) ** 2.2);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Whether white stands out better on it than black. */
export const isDark = (hex: string): boolean => luminanceOf(hex) < 0.18;

export const inkOn = (hex: string) => (isDark(hex) ? "#ffffff" : "#111114");

/** Left to right across a panel of cloth, lit from the upper left. */
export function clothStops(hex: string): [offset: number, colour: string][] {
  const dark = isDark(hex);
  return [
    [0, tint(hex, dark ? -0.12 : -0.07)],
    [0.3, tint(hex, dark ? 0.08 : 0.14)],
    [0.7, hex],
    [1, tint(hex, dark ? -0.22 : -0.12)],
  ];
}

/** Seams are lighter than dark cloth and darker than light cloth, so they show on both. */
export function clothPaints(hex: string, gradient: string) {
  const dark = isDark(hex);
  const thread = tint(hex, dark ? 0.3 : -0.3);
  const edge = { stroke: tint(hex, dark ? 0.2 : -0.32), strokeWidth: 0.8 };
  const line = { fill: "none", stroke: thread };
  return {
    cloth: { fill: gradient, ...edge },
    sleeve: { fill: tint(hex, dark ? -0.04 : -0.035), ...edge },
    panel: { fill: tint(hex, dark ? 0.05 : 0.06), ...edge },
    rib: { fill: tint(hex, dark ? -0.14 : -0.08), ...edge },
    inside: { fill: tint(hex, dark ? -0.5 : -0.24), ...edge },
    shade: { fill: "#000000", opacity: dark ? 0.24 : 0.08 },
    shine: { fill: "#ffffff", opacity: dark ? 0.1 : 0.35 },
    seam: { ...line, strokeWidth: 0.7 },
    stitch: { ...line, strokeWidth: 0.6, strokeDasharray: "1.6 1.6" },
    ribLines: { ...line, strokeWidth: 0.5, opacity: 0.5 },
    cord: { fill: "none", stroke: tint(hex, dark ? 0.8 : -0.3), strokeWidth: 1.8 },
    zip: { fill: "none", stroke: "#9a9ea8", strokeWidth: 2.2 },
    metal: { fill: "#e3e5ea", stroke: "#767a84", strokeWidth: 0.5 },
  } satisfies Record<string, PathPaint>;
}

export type Paint = keyof ReturnType<typeof clothPaints>;
