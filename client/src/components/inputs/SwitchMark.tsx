import { Platform, View } from "react-native";
import { Switch } from "react-native-paper";
import { useColours } from "../../theme/theme";

// In a browser the switch is an input, which would take the keyboard's focus from its row.
const OUT_OF_REACH = Platform.OS === "web" && { inert: true };

/** Paper's switch as a picture. The row around it is the control. */
export function SwitchMark({ value }: { value: boolean }) {
  return (
    <View aria-hidden style={{ pointerEvents: "none" }} {...OUT_OF_REACH}>
      <Switch value={value} color={useColours().accent} />
    </View>
  );
}
