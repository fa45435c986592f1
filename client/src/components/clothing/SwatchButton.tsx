import { mdiCheck } from "@mdi/js";
import { View } from "react-native";
import { Touchable } from "../buttons/Touchable";
import { Icon } from "../icons/Icon";
import { inkOn } from "@yearbook/common/rules/prints/clothPaints";

interface Props {
  swatch: string;
  label: string;
  role: "checkbox" | "radio";
  selected: boolean;
  onPress: () => unknown;
}

export function SwatchButton({ swatch, label, role, selected, onPress }: Props) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      className="p-[3px]"
    >
      <View
        className={`h-[42px] w-[42px] items-center justify-center rounded-full ${selected ? "border-2 border-ink" : "border border-line"}`}
        style={{ backgroundColor: swatch }}
      >
        {selected && <Icon path={mdiCheck} colour={inkOn(swatch)} />}
      </View>
    </Touchable>
  );
}
