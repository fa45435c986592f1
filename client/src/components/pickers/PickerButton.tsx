import { View } from "react-native";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../icons/Icon";
import { inputBorder } from "../inputs/TextBox";
import { Body } from "../text/Typography";

interface Props {
  label: string;
  icon: string;
  value: string | undefined;
  placeholder: string;
  error?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. */
export function PickerButton({ label, icon, value, placeholder, error, ...press }: Props) {
  return (
    <Touchable
      aria-label={`${label}, ${value ?? placeholder}`}
      className={`shrink grow rounded-xl bg-card ${inputBorder(false, !!error)}`}
      {...press}
    >
      <View className="min-h-11 flex-row items-center gap-2 px-3 py-1">
        <Icon path={icon} size={20} tone="muted" />
        <Body tone={value ? "ink" : "muted"} className="shrink">
          {value ?? placeholder}
        </Body>
      </View>
    </Touchable>
  );
}
