import { UNDYED, clothPaints, clothStops, isDark } from "@yearbook/common/rules/prints/clothPaints";
import { BOARD, GARMENT_SHAPES, type Side } from "@yearbook/common/rules/prints/garmentShapes";
import { inkFor } from "@yearbook/common/rules/prints/inks";
import { placeOnGarment, sideOf } from "@yearbook/common/rules/prints/positions";
import type { Garment } from "@yearbook/common/schemas/clothing";
import { Fragment, memo, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import type { DrawnPrint } from "../../hooks/prints/useDrawings";
import { WHOLE, type Focus } from "./focus";
import { Photo } from "../photos/Photo";
import { asPicture, Ink } from "./ArtworkView";

interface Props {
  garment: Garment;
  /** The cloth, as `#rrggbb`. */
  swatch?: string | null;
  /** In points. */
  size: number;
  side?: Side;
  /** Those of the other side are left out. */
  prints?: readonly DrawnPrint[];
  /** The part that is shown. */
  focus?: Focus;
  /** What a screen reader says. Without it the drawing is a decoration. */
  label?: string;
}

const MIRROR = `matrix(-1 0 0 1 ${BOARD} 0)`;
const MARKER_ON_DARK = "#ffd60a";
const MARKER_ON_LIGHT = "#de1a1a";

const Cloth = memo(function Cloth(props: { garment: Garment; side: Side; cloth: string }) {
  const { garment, side, cloth } = props;
  // In a browser all drawings share one space of ids.
  const gradientId = `cloth${useId().replace(/\W/g, "")}`;
  const paints = clothPaints(cloth, `url(#${gradientId})`);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
          {clothStops(cloth).map(([offset, colour]) => (
            <Stop key={offset} offset={offset} stopColor={colour} />
          ))}
        </LinearGradient>
      </Defs>
      <Ellipse cx={100} cy={192} rx={56} ry={3.5} fill="#000000" opacity={0.12} />
      <G strokeLinejoin="round" strokeLinecap="round">
        {GARMENT_SHAPES[garment][side].map(([paint, path, pair], index) => (
          <Fragment key={`${garment}${side}${index}`}>
            <Path d={path} {...paints[paint]} />
            {pair && <Path d={path} transform={MIRROR} {...paints[paint]} />}
          </Fragment>
        ))}
      </G>
    </>
  );
});

type PrintProps = Pick<Props, "garment" | "swatch"> & { print: DrawnPrint };

function Outlines({ garment, swatch = null, print }: PrintProps) {
  const { artwork, marks = [] } = print;
  const matrix = artwork && placeOnGarment(garment, print, artwork.width);
  if (!artwork || !matrix) return null;
  return (
    <G transform={`matrix(${matrix.join(" ")})`}>
      <Ink artwork={artwork} colour={inkFor(print, swatch).swatch} />
      {marks.map(([, x, y, width, height]) => (
        <Rect
          key={`${x} ${y}`}
          x={x - height / 4}
          y={y - height / 6}
          width={width + height / 2}
          height={height * (4 / 3)}
          rx={height / 3}
          fill="none"
          stroke={isDark(swatch ?? UNDYED) ? MARKER_ON_DARK : MARKER_ON_LIGHT}
          strokeWidth={height / 6}
        />
      ))}
    </G>
  );
}

/** Laid over the drawing, since an image inside an SVG cannot be fetched with a token. */
function PrintedPicture({
  garment,
  size,
  focus,
  print,
}: PrintProps & { size: number; focus: Focus }) {
  const { picture } = print;
  const matrix = picture && placeOnGarment(garment, print, picture.width);
  if (!picture || !matrix) return null;
  const [cos, sin, , , x, y] = matrix;
  const points = size / focus.span;
  const scale = Math.hypot(cos, sin) * points;
  return (
    <View
      style={{
        position: "absolute",
        left: (x - focus.x) * points,
        top: (y - focus.y) * points,
        width: picture.width * scale,
        height: picture.height * scale,
        transformOrigin: "top left",
        transform: [{ rotate: `${Math.atan2(sin, cos)}rad` }],
      }}
    >
      <Photo id={picture.id} size="print" fit="contain" />
    </View>
  );
}

export function GarmentDrawing({
  side = "front",
  prints = [],
  focus = WHOLE,
  label,
  ...props
}: Props) {
  const { garment, swatch, size } = props;
  const shown = prints.filter(({ position }) => sideOf(position) === side);
  return (
    <View className="overflow-hidden" {...asPicture(label)}>
      <Svg width={size} height={size} viewBox={`${focus.x} ${focus.y} ${focus.span} ${focus.span}`}>
        <Cloth garment={garment} side={side} cloth={swatch ?? UNDYED} />
        {shown.map((print) => (
          <Outlines key={print.position} print={print} {...props} />
        ))}
      </Svg>
      {shown.map((print) => (
        <PrintedPicture key={print.position} focus={focus} print={print} {...props} />
      ))}
    </View>
  );
}
