import { useEffect, useState } from "react";
import { afterPaint } from "../../services/device/afterPaint";

/** False until the component's first frame is on screen. */
export function useIsPainted() {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => setPainted(true)), []);
  return isPainted;
}
