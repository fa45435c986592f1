import { INKS } from "@yearbook/common/rules/prints/inks";
import { ColourRow } from "../../../components/clothing/ColourRow";
import { useField } from "../../../components/fields/useField";
import { TextBox } from "../../../components/inputs/TextBox";
import { View } from "react-native";
import { useLanguage } from "../../../translations/i18n";
import { usePrintsText } from "../../../translations/prints";
import type { PrintForm } from "./usePrintForm";

interface Props {
  form: PrintForm;
  name: "ink" | "inkOnLight";
  label: string;
  /** What is printed while the field is empty. */
  otherwise: string;
  onChoose: () => void;
}

/** An ink that shops stock is one tap. Any other, such as a Pantone number, is typed. */
export function InkField({ form, name, label, otherwise, onChoose }: Props) {
  const t = usePrintsText();
  const language = useLanguage();
  const { value, onChange, ...field } = useField({ form, name });
  const typed = (value as string | null) ?? "";
  const inks = INKS.map((ink) => ({ ...ink, name: ink[language] }));
  const printed = (typed.trim() || otherwise).toLowerCase();
  function choose(ink: string) {
    onChange(ink);
    onChoose();
  }
  return (
    <View className="gap-1.5">
      <TextBox
        label={label}
        placeholder={otherwise}
        value={typed}
        onChangeText={choose}
        {...field}
      />
      <ColourRow
        label={t("editor.stocked", { label })}
        colours={inks}
        chosen={inks.find(({ en, de }) => [en, de].some((each) => each.toLowerCase() === printed))}
        onChoose={(ink) => choose(ink.name)}
      />
    </View>
  );
}
