import { memo } from "react";
import { useColours, type ColourName } from "../../theme/theme";
import { Shapes } from "./Shapes";

interface Props {
  /** A path from @mdi/js. */
  path: string;
  size?: number;
  tone?: ColourName;
  /** A colour value, where no tone fits. */
  colour?: string;
}

/** A decoration: what it means has to be in the text or label beside it. */
export const Icon = memo(function Icon({ path, size = 24, tone = "ink", colour }: Props) {
  const colours = useColours();
  return <Shapes size={size} grid={24} shapes={[{ d: path, fill: colour ?? colours[tone] }]} />;
});
