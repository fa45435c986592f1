import { View } from "react-native";
import { useShieldedTap } from "../../hooks/screen/secondTap";

const SIZE = 48;

/** Takes the tap that `ignoreSecondTap` expects. Its parent must fill the window. */
export function TapShield() {
  const tap = useShieldedTap();
  if (!tap) return null;
  const spot = { left: tap.x - SIZE / 2, top: tap.y - SIZE / 2, width: SIZE, height: SIZE };
  return (
    <View
      testID="tap-shield"
      className="absolute"
      style={spot}
      onStartShouldSetResponder={() => true}
      // A browser would move the focus away from a field that has just taken it.
      onPointerDown={(event) => event.preventDefault()}
    />
  );
}
