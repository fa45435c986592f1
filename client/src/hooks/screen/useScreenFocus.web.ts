import { useEffect, useRef } from "react";

/** Time for a dialog of the screen before to close, and for a field to take the focus itself. */
const SETTLING_MS = 150;

const isShown = (element: Element | null | undefined): element is HTMLElement =>
  element instanceof HTMLElement &&
  element !== document.body &&
  element.offsetParent !== null &&
  getComputedStyle(element).visibility === "visible";

/**
 * A change of screen hides the focused control, which strands the keyboard and screen readers. The
 * focus goes to the title that takes the returned ref or, on coming back, to the control last used.
 */
export function useScreenFocus(isInFront: boolean) {
  const title = useRef<HTMLElement>(null);
  const lastUsed = useRef<Element>(null);

  useEffect(() => {
    if (!isInFront) return;
    const timer = setTimeout(() => {
      if (isShown(document.activeElement)) return;
      title.current?.setAttribute("tabindex", "-1");
      const target = isShown(lastUsed.current) ? lastUsed.current : title.current;
      target?.focus({ preventScroll: true });
    }, SETTLING_MS);
    function remember() {
      // Not a text box, which would bring up a phone's keyboard.
      const control = document.activeElement;
      if (control?.matches("button:not([role=dialog] *)")) lastUsed.current = control;
    }
    document.addEventListener("focusin", remember);
    return () => {
      clearTimeout(timer);
      document.removeEventListener("focusin", remember);
    };
  }, [isInFront]);

  return title;
}
