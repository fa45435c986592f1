import { View } from "react-native";
import { Touchable } from "../buttons/Touchable";
import { Caption, Label } from "../text/Typography";
import { SwitchMark } from "./SwitchMark";
import { TickMark } from "./TickMark";

export interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  kind?: "switch" | "checkbox" | "radio";
  /** Padded like a `Row`, for use in a `RowGroup` or a flush `Card`. */
  inset?: boolean;
  disabled?: boolean;
}

/** A whole line that switches, ticks or picks. */
export function Toggle({
  label,
  detail,
  value,
  onChange,
  kind = "switch",
  inset,
  disabled,
}: ToggleProps) {
  return (
    <Touchable
      role={kind}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`flex-row items-center gap-3 rounded-2xl ${inset ? "min-h-14 px-4 py-2" : "min-h-11"}`}
    >
      <View className="flex-1">
        <Label tone={disabled ? "muted" : "ink"}>{label}</Label>
        {!!detail && <Caption>{detail}</Caption>}
      </View>
      {/* Only the mark fades, because the detail may say why the line is disabled. */}
      <View className={disabled ? "opacity-30" : "opacity-100"}>
        {kind === "switch" ? <SwitchMark value={value} /> : <TickMark kind={kind} value={value} />}
      </View>
    </Touchable>
  );
}
