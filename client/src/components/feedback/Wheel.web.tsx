import type { WheelProps } from "./Wheel";

const RING = { cx: 10, cy: 10, r: 9, fill: "none", strokeWidth: 2 };

/** CSS turns it. Paper's takes fifteen animated views, on the thread that draws what is awaited. */
export function Wheel({ size, colour, ...aria }: WheelProps) {
  return (
    <div role="progressbar" className="flex shrink-0 animate-spin" {...aria}>
      <svg aria-hidden width={size} height={size} viewBox="0 0 20 20" stroke={colour}>
        <circle {...RING} opacity={0.2} />
        <circle {...RING} pathLength={12} strokeDasharray="1 11" />
      </svg>
    </div>
  );
}
