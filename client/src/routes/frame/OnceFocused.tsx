import { useIsFocused } from "@react-navigation/native";
import { useState, type PropsWithChildren } from "react";

/** A link opens its page above the tabs. They are drawn when the person goes back to them. */
export function OnceFocused({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);
  return wasFocused && children;
}
