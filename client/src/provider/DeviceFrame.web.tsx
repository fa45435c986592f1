/** A browser handles gestures and the keyboard itself. */
export { Fragment as DeviceFrame } from "react";
