import { View } from "react-native";
import { Checkbox, RadioButton } from "react-native-paper";
import { useColours, type ColourName } from "../../theme/theme";
import { Decoration } from "../accessibility/Decoration";

/** Paper draws a mark of 24 points in a box of 36. */
const PAPER_MARK = 24;
const PAPER_BOX = 36;

interface Props {
  /** `mixed` is for a box that stands for several, of which some are ticked. */
  value: boolean | "mixed";
  kind?: "checkbox" | "radio";
  size?: number;
  tone?: ColourName;
}

/** Paper's tick box or radio as a picture. The row around it is the control. */
export function TickMark({ value, kind = "checkbox", size = 28, tone = "accent" }: Props) {
  const colours = useColours();
  const mark = {
    status: value ? "checked" : "unchecked",
    color: colours[tone],
    uncheckedColor: colours.muted,
  } as const;
  return (
    <Decoration>
      <View style={{ margin: (size - PAPER_BOX) / 2, transform: [{ scale: size / PAPER_MARK }] }}>
        {kind === "radio" ? (
          <RadioButton.Android value="" {...mark} />
        ) : (
          <Checkbox.Android {...mark} status={value === "mixed" ? "indeterminate" : mark.status} />
        )}
      </View>
    </Decoration>
  );
}
