import { mdiMinus, mdiPlus } from "@mdi/js";
import { PRINT_LIMITS } from "@yearbook/common/limits/prints";
import { View } from "react-native";
import { IconButton } from "../../../components/buttons/IconButton";
import { WholeNumberField } from "../../../components/fields/NumberFields";
import { usePrintsText } from "../../../translations/prints";
import type { PrintForm } from "./usePrintForm";

const STEP_MM = 10;
const { leastWidthMm: least, mostWidthMm: most } = PRINT_LIMITS;

interface Props {
  form: PrintForm;
  /** What the preview shows, also while the field holds no possible width. */
  widthMm: number;
  /** 0 while it is not known. */
  heightMm: number;
}

export function WidthField({ form, widthMm, heightMm }: Props) {
  const t = usePrintsText();
  const step = (icon: string, label: string, by: number) => {
    const next = Math.min(most, Math.max(least, widthMm + by));
    const set = () => form.setValue("widthMm", next, { shouldDirty: true, shouldValidate: true });
    return <IconButton icon={icon} label={label} disabled={next === widthMm} onPress={set} />;
  };
  return (
    <WholeNumberField
      form={form}
      name="widthMm"
      label={t("editor.width")}
      hint={heightMm > 0 ? t("editor.size", { widthMm, heightMm }) : undefined}
      trailing={
        <View className="flex-row">
          {step(mdiMinus, t("editor.narrower"), -STEP_MM)}
          {step(mdiPlus, t("editor.wider"), STEP_MM)}
        </View>
      }
    />
  );
}
