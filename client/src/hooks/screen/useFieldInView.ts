import { useRef } from "react";
import {
  Platform,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from "react-native";

/** Room for the hint or error below a field. */
const MARGIN = 40;

/**
 * The keyboard shrinks a page after its field got the focus, and iOS then leaves a multiline field
 * hidden. A browser and Android scroll to it by themselves.
 */
export function useFieldInView() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offset = useRef(0);

  const handlers: ScrollViewProps = {
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || !contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = Math.min(top, top + height + MARGIN - layout.height);
        if (y > offset.current) scrollRef.current?.scrollTo({ y });
      });
    },
  };
  return { scrollRef, contentRef, handlers: Platform.OS === "ios" ? handlers : {} };
}
