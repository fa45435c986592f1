import { useWindowDimensions } from "react-native";
import { useTextScale } from "./useTextScale";

const WIDE = 600;
/** Below this many points at normal text size, two captions side by side break their words. */
const CRAMPED = 280;

/** How many cards with text fit into a row. */
export function useColumns() {
  const room = useWindowDimensions().width / useTextScale();
  if (room < CRAMPED) return 1;
  return room < WIDE ? 2 : 3;
}
