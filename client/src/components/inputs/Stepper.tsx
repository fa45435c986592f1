import { mdiMinus, mdiPlus } from "@mdi/js";
import { View } from "react-native";
import { useKitText } from "../../translations/kit";
import { IconButton } from "../buttons/IconButton";
import { Title } from "../text/Typography";
import { Labelled, type LabelProps } from "./Labelled";

export interface StepperProps extends LabelProps {
  value: number;
  onChange: (value: number) => unknown;
  min: number;
  max: number;
}

export function Stepper({ value, onChange, min, max, ...labels }: StepperProps) {
  const t = useKitText();
  const { label } = labels;
  return (
    <Labelled {...labels}>
      <View
        role="group"
        aria-label={label}
        className="flex-row items-center self-start rounded-xl border border-line bg-raised"
      >
        <IconButton
          icon={mdiMinus}
          label={t("less", { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Title aria-live="polite" className="min-w-10 text-center">
          {value}
        </Title>
        <IconButton
          icon={mdiPlus}
          label={t("more", { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Labelled>
  );
}
