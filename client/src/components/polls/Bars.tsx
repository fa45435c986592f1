import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { useColours } from "../../theme/theme";

interface BarsProps {
  bars: readonly { count: number; leads: boolean }[];
  width: number;
  height: number;
}

const WIDEST_BAR = 64;
const FILLED_SHARE = 0.7;
// Room for the count above the highest bar.
const HEADROOM = 1.25;

/** Each bar stands in the middle of an equal share of the width. */
export default function Bars({ bars, width, height }: BarsProps) {
  const colours = useColours();
  const slot = width / bars.length;
  const barWidth = Math.min(WIDEST_BAR, slot * FILLED_SHARE);
  return (
    // On the web the library applies its own initial spacing twice.
    <View style={{ paddingLeft: (slot - barWidth) / 2 }}>
      <BarChart
        data={bars.map(({ count, leads }) => ({
          value: count,
          frontColor: leads ? colours.idea : colours.line,
        }))}
        width={width}
        height={height}
        maxValue={Math.max(1, ...bars.map(({ count }) => count)) * HEADROOM}
        barWidth={barWidth}
        spacing={slot - barWidth}
        initialSpacing={0}
        endSpacing={0}
        xAxisThickness={0}
        barBorderTopLeftRadius={8}
        barBorderTopRightRadius={8}
        showValuesAsTopLabel
        topLabelTextStyle={{ color: colours.ink, fontSize: 16, fontWeight: "800" }}
        hideRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={0}
        xAxisLabelsHeight={0}
        disableScroll
        disablePress
      />
    </View>
  );
}
