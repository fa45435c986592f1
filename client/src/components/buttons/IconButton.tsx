import { IconButton as PaperIconButton } from "react-native-paper";
import { useColours, type ColourName } from "../../theme/theme";

interface Props {
  icon: string;
  /** What a screen reader says. */
  label: string;
  onPress: () => unknown;
  tone?: ColourName;
  /** A red disc, for the main action. */
  filled?: boolean;
  disabled?: boolean;
}

const TARGET = { width: 44, height: 44, borderRadius: 22, margin: 0 };
/** Paper clips the button to its disc, so the keyboard's focus ring has to lie inside that. */
const FOCUS_RING = { borderRadius: 22, outlineOffset: -2 };

export function IconButton({ icon, label, onPress, tone = "ink", filled, disabled }: Props) {
  const colours = useColours();
  return (
    <PaperIconButton
      icon={icon}
      accessibilityLabel={label}
      onPress={() => onPress()}
      disabled={disabled}
      mode={filled ? "contained" : undefined}
      containerColor={filled ? colours.fill : undefined}
      iconColor={colours[filled ? "on-fill" : tone]}
      style={TARGET}
      contentStyle={FOCUS_RING}
    />
  );
}
