import * as clipper from "clipper2-ts";

export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
  width: number;
  height: number;
}

const { NonZero } = clipper.FillRule;
/** Figures are drawn about 30,000 units wide, so that whole numbers are fine enough. */
const TOLERANCE = 2;
/** The longest edge that stays straight when a figure is bent. */
const STEP = 150;

const rounded = (contours: Point[][]) =>
  contours.map((points) => points.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) })));

function inShortSteps(points: Point[]): Point[] {
  return points.flatMap((from, index) => {
    const to = points[(index + 1) % points.length]!;
    const count = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / STEP);
    return Array.from({ length: count }, (_, step) => ({
      x: from.x + ((to.x - from.x) * step) / count,
      y: from.y + ((to.y - from.y) * step) / count,
    }));
  });
}

/** An area of ink. Every operation gives a new one. */
export class Figure {
  private measured?: Bounds;

  private constructor(
    readonly contours: Point[][],
    /** The size of the smallest type in it. */
    readonly typeSize: number,
  ) {}

  static filled(contours: Point[][], typeSize = Infinity): Figure {
    return new Figure(clipper.union(rounded(contours), NonZero), typeSize);
  }

  /** Lines drawn with a round pen. */
  static stroked(lines: Point[][], width: number): Figure {
    const { JoinType, EndType, inflatePaths } = clipper;
    return Figure.filled(inflatePaths(rounded(lines), width / 2, JoinType.Round, EndType.Round));
  }

  static of(...figures: Figure[]): Figure {
    const typeSize = Math.min(...figures.map((figure) => figure.typeSize));
    return new Figure(
      figures.flatMap(({ contours }) => contours),
      typeSize,
    );
  }

  get isEmpty(): boolean {
    return this.contours.length === 0;
  }

  get bounds(): Bounds {
    if (!this.measured) {
      const { left, right, top, bottom } = this.isEmpty
        ? { left: 0, right: 0, top: 0, bottom: 0 }
        : clipper.getBoundsPathsD(this.contours);
      this.measured = { left, right, top, bottom, width: right - left, height: bottom - top };
    }
    return this.measured;
  }

  private mapped(move: (point: Point) => Point, scale = 1): Figure {
    return new Figure(
      this.contours.map((points) => points.map(move)),
      this.typeSize * scale,
    );
  }

  moved(right: number, down: number): Figure {
    return this.mapped(({ x, y }) => ({ x: x + right, y: y + down }));
  }

  scaled(factor: number): Figure {
    return this.mapped(({ x, y }) => ({ x: x * factor, y: y * factor }), factor);
  }

  /** Clockwise, about the origin. */
  turned(degrees: number): Figure {
    const angle = (degrees * Math.PI) / 180;
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    return this.mapped(({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos }));
  }

  /** Itself, and its mirror image on the other side of the origin. */
  paired(): Figure {
    const mirrored = this.contours.map((points) =>
      points.map(({ x, y }) => ({ x: -x, y })).reverse(),
    );
    return Figure.of(this, new Figure(mirrored, this.typeSize));
  }

  bent(move: (point: Point) => Point): Figure {
    return new Figure(this.contours.map(inShortSteps), this.typeSize).mapped(move);
  }

  centred(): Figure {
    const { left, right, top, bottom } = this.bounds;
    return this.moved(-(left + right) / 2, -(top + bottom) / 2);
  }

  /** As large as fits, and centred on the origin. */
  fitted(width: number, height = Infinity): Figure {
    if (this.isEmpty) return this;
    return this.scaled(Math.min(width / this.bounds.width, height / this.bounds.height)).centred();
  }

  grown(distance: number, corners: "round" | "sharp" = "round"): Figure {
    const join = corners === "round" ? clipper.JoinType.Round : clipper.JoinType.Miter;
    const { contours } = this.merged();
    const grown = clipper.inflatePaths(
      contours,
      distance,
      join,
      clipper.EndType.Polygon,
      2,
      TOLERANCE,
    );
    return new Figure(grown, this.typeSize);
  }

  withoutHoles(): Figure {
    return new Figure(this.merged().contours.filter(clipper.isPositive), this.typeSize);
  }

  /** A line of this thickness that follows its edge at a distance. */
  ring(distance: number, thickness: number, corners?: "round" | "sharp"): Figure {
    return this.grown(distance + thickness, corners).minus(this.grown(distance, corners));
  }

  minus(other: Figure): Figure {
    const rest = clipper.difference(rounded(this.contours), rounded(other.contours), NonZero);
    return new Figure(rest, Math.min(this.typeSize, other.typeSize));
  }

  /** Without overlaps, which a cutting plotter would cut along, or needless points. */
  merged(): Figure {
    const { contours } = Figure.filled(this.contours);
    const simple = clipper.simplifyPaths(contours, TOLERANCE);
    return new Figure(
      simple.filter(({ length }) => length > 2),
      this.typeSize,
    );
  }
}
