import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type CSSProperties,
  type ReactNode,
  type RefObject,
} from "react";
import { keepInOrder } from "./cellOrder";

/** What FlashList gives a cell. */
interface Props {
  ref: RefObject<HTMLDivElement | null>;
  index: number;
  style: CSSProperties;
  onLayout: (event: { nativeEvent: { layout: { width: number; height: number } } }) => void;
  children: ReactNode;
}

/**
 * A view would measure itself through all its ancestors, and a moment late: if the list has shrunk
 * since, it names a row that is gone, and FlashList throws.
 */
export function ListCell({ ref, index, style, onLayout, children }: Props) {
  const report = useEffectEvent(({ clientWidth: width, clientHeight: height }: Element) =>
    onLayout({ nativeEvent: { layout: { width, height } } }),
  );
  useEffect(() => {
    const cell = ref.current;
    if (!cell) return;
    const observer = new ResizeObserver(() => cell.isConnected && report(cell));
    observer.observe(cell);
    return () => observer.disconnect();
  }, [ref]);
  useLayoutEffect(() => {
    if (ref.current) keepInOrder(ref.current);
  }, [ref, index]);
  return (
    <div ref={ref} data-index={index} style={style} className="flex p-1.5">
      {children}
    </div>
  );
}
