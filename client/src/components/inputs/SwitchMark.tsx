import { Switch } from "react-native-paper";
import { useColours } from "../../theme/theme";
import { Decoration } from "../accessibility/Decoration";

/** Paper's switch as a picture. The row around it is the control. */
export function SwitchMark({ value }: { value: boolean }) {
  return (
    <Decoration>
      <Switch value={value} color={useColours().accent} />
    </Decoration>
  );
}
