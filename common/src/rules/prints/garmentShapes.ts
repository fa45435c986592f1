import type { Garment } from "../../schemas/clothing";
import type { Paint } from "./clothPaints";

export const BOARD = 200;
export const SIDES = ["front", "back"] as const;
export type Side = (typeof SIDES)[number];

/** A path on the 200 × 200 board. A `pair` is drawn on the left and mirrored to the right. */
export type Layer = [paint: Paint, path: string, pair?: "pair"];

const ribs = (from: number, to: number, top: number, length: number, lean = 0) =>
  Array.from(
    { length: Math.floor((to - from) / 3) + 1 },
    (_, index) => `M${from + index * 3} ${top}l${lean} ${length}`,
  ).join("");

const LONG_SLEEVES: Layer[] = [
  ["rib", "M22 162l.5 15q9 3 17 1.5l2.5-14z", "pair"],
  ["ribLines", ribs(25.5, 38, 166, 11, -0.5), "pair"],
  [
    "sleeve",
    "M54 48C42 53 36 64 33 80L20 142c-2 10-1 17 1.5 21q10 4 21 2.5c3.5-5 5-13 6-21L62 92z",
    "pair",
  ],
  ["shade", "M56 84l-9 58c-1 9-2 17-7 24l2.5-.5c3.5-5 5-13 6-21L60 100z", "pair"],
  ["shade", "M27 116q11 1 22-7-8 11-22 7zM22 150q9 6 21 3-11 6-21-3z", "pair"],
  ["shine", "M46 56C37 66 35 82 28 112c7-20 11-40 18-56z", "pair"],
];

const SWEAT_BODY: Layer[] = [
  ["rib", "M59 168l1 14q40 5 80 0l1-14z"],
  ["ribLines", ribs(64, 136, 171, 11.5)],
  [
    "cloth",
    "M80 38L54 48c3 14 4 30 3 48-1 24-3 48-2 64 0 5 2 8 4 10q41 5 82 0c2-2 4-5 4-10 1-16-1-40-2-64-1-18 0-34 3-48l-26-10z",
  ],
  ["shade", "M57 92q5 12 13 18-9-3-13.5-9zM55.5 152q7 12 24 17-16 0-22-5z", "pair"],
  ["stitch", "M56.8 48c3 14 4 28 3 44", "pair"],
];

const HOOD: Layer[] = [
  ["shade", "M66 44c5 16 22 24 34 27 12-3 29-11 34-27z"],
  ["cloth", "M68 44C62 32 72 10 100 10s38 22 32 34c-6 12-21 19-32 22-11-3-26-10-32-22z"],
  ["inside", "M79 31c5-10 37-10 42 0 1 12-11 23-21 29-10-6-22-17-21-29z"],
  ["shade", "M79 31c5-10 37-10 42 0l-1 6c-9-8-31-8-40 0z"],
  ["seam", "M100 10v13M100 60v6"],
  ["stitch", "M98 63C84 55 73 42 75 30c2-8 14-10.5 25-10.5", "pair"],
  ["shine", "M90 13c-12 4-19 15-20 26 3-11 9-20 20-26z"],
  ["cord", "M91 59c-2 7 0 14-1.5 21", "pair"],
  ["metal", "M88.2 79h2.4l-.2 5h-2.2z", "pair"],
];

const SHORT_SLEEVES: Layer[] = [
  ["sleeve", "M52 36C38 42 26 62 14 82q13 12 30 16l16-22z", "pair"],
  ["stitch", "M16.5 78q13 12 30 16", "pair"],
  ["shade", "M55 62q-5 18-15 35l4 1 13-18z", "pair"],
  ["shine", "M46 43C37 50 30 62 24 73c8-10 14-21 22-30z", "pair"],
  [
    "cloth",
    "M80 25L52 36c4 13 5 28 4 44 1 32 0 66-2 100q46 7 92 0c-2-34-3-68-2-100-1-16 0-31 4-44l-28-11z",
  ],
  ["stitch", "M54.5 175q45.5 7 91 0"],
  ["shade", "M56 78q4 14 12 22-8-3-12-11zM66 132q-3 26 1 49l-4-.5q-1-26 3-48.5z", "pair"],
  ["shade", "M122 146q6 18 5 36l-4 .5q3-18-1-36.5z"],
];

const HOODED_BACK: Layer[] = [
  ...LONG_SLEEVES,
  ...SWEAT_BODY,
  ["shade", "M67 44c6 13 21 19 33 22 12-3 27-9 33-22z"],
  ["cloth", "M68 44C62 32 72 10 100 10s38 22 32 34c-6 10-21 15-32 18-11-3-26-8-32-18z"],
  ["seam", "M100 10v52"],
  ["stitch", "M98 11v49", "pair"],
  ["shade", "M70 42q10 9 22 11-13 1-22-11z", "pair"],
  ["shine", "M90 13c-12 4-19 15-20 26 3-11 9-20 20-26z"],
];

const POLO_BODY: Layer[] = [
  ...SHORT_SLEEVES,
  ["rib", "M14 82q13 12 30 16l3.5-5q-17-4-30.5-16z", "pair"],
];

const BAG: Layer[] = [
  ["rib", "M76 72C74 34 84 14 102 14s28 22 26 58h-7c2-32-5-51-19-51S81 40 83 72z"],
  ["inside", "M46 70q54-9 108 0l-54 8z"],
  ["cloth", "M46 70q54 5 108 0c0 38 1 76 4 112q-58 8-116 0c3-36 4-74 4-112z"],
  ["stitch", "M46 80q54 5 108 0"],
  ["panel", "M70 86C67 36 78 9 99 9s33 27 31 77h-8c2-44-6-69-23-69S76 42 78 86z"],
  ["stitch", "M71 75l6 9M77 75l-6 9", "pair"],
  ["shade", "M43 181q8-10 20-16-8 9-12 17zM72 88q-3 20-11 36 4-18 8-36z", "pair"],
];

const FOLDED: Layer[] = [
  ["rib", "M42 148h116v24q0 9-9 9H51q-9 0-9-9z"],
  ["cloth", "M56 30h88q14 0 15 14l2 116q0 11-11 11H50q-11 0-11-11l2-116q1-14 15-14z"],
  ["shade", "M50 32q-4 66-2 139h-2q-7-2-7-11l2-116q1-9 9-12z", "pair"],
];

export const GARMENT_SHAPES: Record<Garment, Record<Side, Layer[]>> = {
  hoodie: {
    front: [
      ...LONG_SLEEVES,
      ...SWEAT_BODY,
      ["shade", "M78 128c-1 11-5 19-12 24l2 2 12-4z", "pair"],
      ["panel", "M79 128h42c1 11 5 19 12 24l-2 14q-31 3-62 0l-2-14c7-5 11-13 12-24z"],
      ["stitch", "M100 130.5H81.5c-1 11-5 18-11.5 23", "pair"],
      ...HOOD,
    ],
    back: HOODED_BACK,
  },
  zipHoodie: {
    front: [
      ...LONG_SLEEVES,
      ...SWEAT_BODY,
      ["panel", "M79 128h18v39.5q-14 0-28-1.5l-2-14c7-5 11-13 12-24z", "pair"],
      ["stitch", "M96 130.5H81.5c-1 11-5 18-11.5 23", "pair"],
      ...HOOD,
      ["seam", "M97.2 66v118", "pair"],
      ["zip", "M100 62v122"],
      ["metal", "M97.8 64h4.4l.6 11q-2.8 2-5.6 0z"],
    ],
    back: HOODED_BACK,
  },
  sweatshirt: {
    front: [
      ...LONG_SLEEVES,
      ...SWEAT_BODY,
      ["rib", "M79 38l4-5q17 4 34 0l4 5c-2 13-11 18-21 18s-19-5-21-18z"],
      ["inside", "M85 38q15 3 30 0c-2 8-8 12-15 12s-13-4-15-12z"],
      ["stitch", "M76.5 40c2 13 12 19 23.5 19M93 58l7 9", "pair"],
    ],
    back: [
      ...LONG_SLEEVES,
      ...SWEAT_BODY,
      ["rib", "M79 38l4-5q17 4 34 0l4 5q-21 9-42 0z"],
      ["stitch", "M77 40q23 10 46 0"],
    ],
  },
  tShirt: {
    front: [
      ...SHORT_SLEEVES,
      ["rib", "M78 26l4-3q18 5 36 0l4 3c-2 14-11 20-22 20s-20-6-22-20z"],
      ["inside", "M83.5 27.5q16.5 4 33 0C114 37 108 41.5 100 41.5S86 37 83.5 27.5z"],
      ["stitch", "M75.5 27.5c2 14 12 21 24.5 21", "pair"],
    ],
    back: [
      ...SHORT_SLEEVES,
      ["rib", "M78 26l4-3q18 5 36 0l4 3q-22 10-44 0z"],
      ["stitch", "M76 27.5q24 11 48 0"],
    ],
  },
  polo: {
    front: [
      ...POLO_BODY,
      ["rib", "M80 24l4-7q16 3 32 0l4 7-20 20z"],
      ["inside", "M86 24q14 3 28 0l-14 19z"],
      ["panel", "M95 42h10v36H95z"],
      ["stitch", "M95 74h10"],
      ["shade", "M76 28l7 27 17-11z", "pair"],
      ["panel", "M84 17c0 11 7 19 16 25L84 52c-5-8-8-17-8-25z", "pair"],
      ["metal", "M98 53a2 2 0 104 0 2 2 0 10-4 0zM98 66a2 2 0 104 0 2 2 0 10-4 0z"],
    ],
    back: [...POLO_BODY, ["panel", "M77 27l7-10q16 3 32 0l7 10q-23 9-46 0z"]],
  },
  bag: {
    front: BAG,
    back: BAG,
  },
  // A folded piece with a tag stands for anything else.
  other: {
    front: [
      ...FOLDED,
      ["rib", "M74 30l4-4q22 5 44 0l4 4c-2 16-13 24-26 24s-24-8-26-24z"],
      ["inside", "M81 32q19 4 38 0c-3 10-10 15-19 15s-16-5-19-15z"],
      ["stitch", "M71 31c2 17 14 26 29 26", "pair"],
      ["seam", "M119 46q14 2 20 14"],
      ["metal", "M136 58l7-2 6 4 5 17-14 4-5-17z"],
    ],
    back: FOLDED,
  },
};
