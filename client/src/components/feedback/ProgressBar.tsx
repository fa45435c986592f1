import { View } from "react-native";
import Bar from "react-native-progress/Bar";
import { useColours, type ColourName } from "../../theme/theme";

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** What a screen reader says. */
  label: string;
  tone?: ColourName;
  /** `card` where the bar lies directly on the canvas. */
  track?: ColourName;
}

export function ProgressBar({ progress, label, tone = "fill", track = "canvas" }: Props) {
  const colours = useColours();
  const share = Math.min(1, Math.max(0, progress || 0));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
    >
      <Bar
        progress={share}
        width={null}
        height={8}
        borderWidth={0}
        borderRadius={4}
        color={colours[tone]}
        unfilledColor={colours[track]}
      />
    </View>
  );
}
