import { UNDYED, clothPaints, clothStops, inkOn } from "@yearbook/common/rules/prints/clothPaints";
import { GARMENT_SHAPES } from "@yearbook/common/rules/prints/garmentShapes";
import type { Garment } from "@yearbook/common/schemas/clothing";
import { Fragment, memo, useId } from "react";
import { Platform, View } from "react-native";
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Stop, Text } from "react-native-svg";
import { LINE_HEIGHT, MOTTO_AREAS, fitMotto, type PrintArea } from "./fitMotto";

interface Props {
  garment: Garment;
  /** The cloth, as `#rrggbb`. */
  swatch?: string | null;
  /** In points, or as large as fits into a parent that has a height of its own. */
  size: number | "fill";
  /** Printed on the front, in an ink that stands out. */
  motto?: string | null;
  /** What a screen reader says. Without it the drawing is a decoration. */
  label?: string;
}

const MIRROR = "matrix(-1 0 0 1 200 0)";
const FONT = Platform.select({ web: "system-ui, sans-serif" });

function Print({ motto, area, ink }: { motto: string; area: PrintArea; ink: string }) {
  const { lines, fontSize } = fitMotto(motto, area);
  const step = fontSize * LINE_HEIGHT;
  const firstBaseline = area.y - ((lines.length - 1) * step) / 2 + fontSize * 0.35;
  return lines.map((line, index) => (
    <Text
      key={index}
      x={area.x}
      y={firstBaseline + index * step}
      textAnchor="middle"
      fontFamily={FONT}
      fontWeight="800"
      fontSize={fontSize}
      fill={ink}
    >
      {line}
    </Text>
  ));
}

export const GarmentDrawing = memo(function GarmentDrawing(props: Props) {
  const { garment, swatch, size, motto, label } = props;
  const cloth = swatch ?? UNDYED;
  // In a browser all drawings share one space of ids.
  const gradientId = `cloth${useId().replace(/\W/g, "")}`;
  const paints = clothPaints(cloth, `url(#${gradientId})`);
  const layers = GARMENT_SHAPES[garment].front;
  const side = size === "fill" ? "100%" : size;
  return (
    <View
      className={size === "fill" ? "absolute inset-2" : undefined}
      {...(label
        ? { accessible: true, role: "img", "aria-label": label }
        : { "aria-hidden": true })}
    >
      <Svg width={side} height={side} viewBox="0 0 200 200">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {clothStops(cloth).map(([offset, colour]) => (
              <Stop key={offset} offset={offset} stopColor={colour} />
            ))}
          </LinearGradient>
        </Defs>
        <Ellipse cx={100} cy={192} rx={56} ry={3.5} fill="#000000" opacity={0.12} />
        <G strokeLinejoin="round" strokeLinecap="round">
          {layers.map(([paint, path, pair], index) => (
            <Fragment key={`${garment}${index}`}>
              <Path d={path} {...paints[paint]} />
              {pair && <Path d={path} transform={MIRROR} {...paints[paint]} />}
            </Fragment>
          ))}
        </G>
        {!!motto && <Print motto={motto} area={MOTTO_AREAS[garment]} ink={inkOn(cloth)} />}
      </Svg>
    </View>
  );
});
