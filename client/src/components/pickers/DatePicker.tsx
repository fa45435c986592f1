import { mdiClose } from "@mdi/js";
import { View } from "react-native";
import { useKitText } from "../../translations/kit";
import { IconButton } from "../buttons/IconButton";
import { Labelled, type LabelProps } from "../inputs/Labelled";
import { DayBox } from "./DayBox";

export interface DatePickerProps extends LabelProps {
  value: string | null | undefined;
  /** Null when the value is cleared. */
  onChange: (value: string | null) => unknown;
}

/** A calendar day, as `YYYY-MM-DD`. */
export function DatePicker({
  value = null,
  onChange,
  earliest,
  ...labels
}: DatePickerProps & { earliest?: string }) {
  const t = useKitText();
  const error = labels.error && (value ? labels.error : t("dates.noDate"));
  return (
    <Labelled {...labels} error={error}>
      <View className="flex-row items-center gap-2">
        <DayBox
          label={labels.label}
          day={value}
          earliest={earliest}
          error={error}
          onChange={onChange}
        />
        {labels.optional && !!value && (
          <IconButton icon={mdiClose} label={t("clear")} onPress={() => onChange(null)} />
        )}
      </View>
    </Labelled>
  );
}
