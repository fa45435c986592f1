import { mdiMagnifyMinusOutline, mdiMagnifyPlusOutline } from "@mdi/js";
import { sumOf } from "@yearbook/common/rules/arrays";
import { BOARD } from "@yearbook/common/rules/prints/garmentShapes";
import { useRef, useState, type ReactNode } from "react";
import { Platform, View, type GestureResponderEvent, type ViewStyle } from "react-native";
import { IconButton } from "../../components/buttons/IconButton";
import { Backdrop } from "../../components/clothing/Backdrop";
import { CLOSEST, focusOn, type Focus } from "../../components/clothing/focus";
import { usePrintsText } from "../../translations/prints";

const STEP = 2.5;

/** Where the fingers are on average, and how far apart. */
function gripOf({ nativeEvent: { touches } }: GestureResponderEvent) {
  const fingers = Array.from(touches);
  const x = sumOf(fingers, ({ pageX }) => pageX) / fingers.length;
  const y = sumOf(fingers, ({ pageY }) => pageY) / fingers.length;
  const spread = sumOf(fingers, ({ pageX, pageY }) => Math.hypot(pageX - x, pageY - y));
  return { count: fingers.length, x, y, spread };
}

interface Props {
  focus: Focus;
  onFocus: (focus: Focus) => void;
  children: (size: number) => ReactNode;
}

/**
 * A square that is pinched and dragged. It moves the drawing's focus and does not scale a view,
 * which phones would show blurred.
 */
export function Zoomable({ focus, onFocus, children }: Props) {
  const t = usePrintsText();
  const [size, setSize] = useState(0);
  const start = useRef<{ grip: ReturnType<typeof gripOf>; focus: Focus }>(undefined);
  const isZoomed = focus.span < BOARD;

  function follow(event: GestureResponderEvent) {
    const grip = gripOf(event);
    if (start.current?.grip.count !== grip.count) start.current = { grip, focus };
    const { grip: first, focus: from } = start.current;
    const { x, y, span } = from;
    onFocus(
      focusOn(
        x + span * (0.5 - (grip.x - first.x) / size),
        y + span * (0.5 - (grip.y - first.y) / size),
        grip.spread > 0 ? (span * first.spread) / grip.spread : span,
      ),
    );
  }
  const zoom = (factor: number) =>
    onFocus(focusOn(focus.x + focus.span / 2, focus.y + focus.span / 2, focus.span / factor));

  // Until it is zoomed, one finger scrolls the page.
  const wants = (event: GestureResponderEvent) => isZoomed || gripOf(event).count > 1;
  const inBrowser = { touchAction: isZoomed ? "none" : "pan-y", userSelect: "none" } as ViewStyle;
  return (
    <Backdrop className="w-full max-w-lg self-center overflow-hidden rounded-2xl">
      <View
        className="aspect-square w-full"
        style={Platform.OS === "web" ? inBrowser : undefined}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.width)}
        onStartShouldSetResponder={wants}
        onMoveShouldSetResponder={wants}
        onResponderGrant={(event) => {
          start.current = { grip: gripOf(event), focus };
          // Keeps Android's scroll view from taking the gesture over.
          return true;
        }}
        onResponderMove={follow}
        onResponderTerminationRequest={() => false}
      >
        <View className="absolute">{children(size)}</View>
      </View>
      <View className="absolute bottom-2 right-2 flex-row rounded-full bg-canvas">
        <IconButton
          icon={mdiMagnifyMinusOutline}
          label={t("look.out")}
          disabled={!isZoomed}
          onPress={() => zoom(1 / STEP)}
        />
        <IconButton
          icon={mdiMagnifyPlusOutline}
          label={t("look.in")}
          disabled={focus.span <= CLOSEST}
          onPress={() => zoom(STEP)}
        />
      </View>
    </Backdrop>
  );
}
