import { useColours } from "../../theme/theme";
import { Wheel } from "../feedback/Wheel";
import { Icon } from "../icons/Icon";
import { Label } from "../text/Typography";
import { Touchable } from "./Touchable";

const VARIANTS = {
  filled: { box: "border-fill bg-fill", tone: "on-fill" },
  outlined: { box: "border-line", tone: "ink" },
  destructive: { box: "border-accent", tone: "accent" },
  text: { box: "border-transparent", tone: "accent" },
} as const;

/** A faded red would leave its label unreadable, most of all in the dark. */
const DISABLED_FILL = { box: "border-card bg-card", tone: "muted" } as const;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  icon?: string;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Where the label alone does not say what the button acts on. */
  "aria-label"?: string;
  "aria-expanded"?: boolean;
  className?: string;
}

/** Unlike Paper's button it wraps a long label, which German and large text need. */
export function Button(props: ButtonProps) {
  const { label, onPress, variant = "filled", icon, busy, disabled, compact, className } = props;
  const isFilled = variant === "filled";
  const { box, tone } = disabled && isFilled ? DISABLED_FILL : VARIANTS[variant];
  const colours = useColours();
  const size = compact ? "min-h-11 px-3 py-1" : "min-h-12 px-4 py-2";
  return (
    <Touchable
      aria-label={props["aria-label"] ?? label}
      aria-busy={busy}
      aria-expanded={props["aria-expanded"]}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      className={`flex-row items-center justify-center gap-2 rounded-xl border-2 ${size} ${box} ${disabled && !isFilled ? "opacity-40" : "opacity-100"} ${className ?? ""}`}
    >
      {busy ? (
        <Wheel aria-hidden size={20} colour={colours[tone]} />
      ) : (
        icon && <Icon path={icon} size={20} tone={tone} />
      )}
      <Label tone={tone} className="shrink text-center">
        {label}
      </Label>
    </Touchable>
  );
}
