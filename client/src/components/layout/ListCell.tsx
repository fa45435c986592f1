import { useLayoutEffect, useRef, type ComponentProps } from "react";
import { View } from "react-native";

/**
 * A browser reports a row's size a moment late. If the list has shrunk since, the handler of that
 * earlier moment names a row that is gone, and FlashList throws.
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>) {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => void (current.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => current.current?.(event)} />;
}
