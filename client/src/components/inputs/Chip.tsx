import { mdiCheck } from "@mdi/js";
import type { ReactNode } from "react";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../icons/Icon";
import { Caption, Label } from "../text/Typography";

export interface ChipProps {
  label: string;
  /** Small, after the label, such as a surcharge. */
  detail?: string;
  onPress: () => unknown;
  selected?: boolean;
  disabled?: boolean;
  /** Before the label, such as a colour's swatch. */
  leading?: ReactNode;
  role?: "radio" | "checkbox" | "button";
}

/** Unlike Paper's chip it is thumb-sized and tells a browser's screen reader that it is chosen. */
export function Chip({
  label,
  detail,
  selected = false,
  leading,
  role = "checkbox",
  ...props
}: ChipProps) {
  const surface = selected ? "border-chosen bg-chosen" : "border-line bg-raised";
  return (
    <Touchable
      role={role}
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={role === "button" ? undefined : selected}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-xl border px-3 py-1 ${surface} ${props.disabled ? "opacity-40" : "opacity-100"}`}
      {...props}
    >
      {selected && <Icon path={mdiCheck} size={18} tone="on-chosen" />}
      {leading}
      <Label tone={selected ? "on-chosen" : "ink"} className="min-w-0 shrink">
        {label}
      </Label>
      {!!detail && <Caption tone={selected ? "on-chosen" : "muted"}>{detail}</Caption>}
    </Touchable>
  );
}
