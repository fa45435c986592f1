import { ambiguousAmount, CURRENCY_SIGNS, parseMoney } from "@yearbook/common/rules/money";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useCurrency } from "../../hooks/account/useMoney";
import { useLanguage } from "../../translations/i18n";
import { useKitText } from "../../translations/kit";
import { TextBox, type TextBoxProps } from "../inputs/TextBox";
import { Label } from "../text/Typography";
import { useField, type FieldProps } from "./useField";

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> & TextBoxProps;

/** The box keeps the text as typed; the form gets its number, null if empty, or NaN. */
function useNumberText<Values extends FieldValues, Output>(
  binding: FieldProps<Values, Output>,
  parse: (text: string) => number,
  format: (value: number) => string,
) {
  const {
    value = null,
    onChange,
    ...field
  } = useField<number | null | undefined, Values, Output>(binding);
  const read = (text: string) => (text.trim() === "" ? null : parse(text));
  const [typed, setTyped] = useState("");
  const formatted = value === null || Number.isNaN(value) ? "" : format(value);
  return {
    ...field,
    value: Object.is(read(typed), value) ? typed : formatted,
    onChangeText(text: string) {
      setTyped(text);
      onChange(read(text));
    },
  };
}

/** Its value is whole cents. */
export function MoneyField<Values extends FieldValues, Output>({
  form,
  name,
  ...box
}: Props<Values, Output>) {
  const t = useKitText();
  const currency = useCurrency();
  const separator = useLanguage() === "de" ? "," : ".";
  const field = useNumberText(
    { form, name },
    (text) => parseMoney(text, currency) ?? NaN,
    (cents) => (cents / 100).toFixed(2).replace(".", separator),
  );
  // The general sentences would speak of cents.
  function explain(typed: string) {
    const plain = ambiguousAmount(typed, currency);
    if (plain) return t("form.amountAmbiguous", { typed: typed.trim(), plain });
    return t(parseMoney(typed, currency) === null ? "form.amount" : "form.amountRange");
  }
  const error = field.error && explain(field.value);
  const sign = (
    <Label tone="muted" className="pr-3">
      {CURRENCY_SIGNS[currency]}
    </Label>
  );
  return <TextBox inputMode="decimal" trailing={sign} {...field} error={error} {...box} />;
}

export function WholeNumberField<Values extends FieldValues, Output>({
  form,
  name,
  ...box
}: Props<Values, Output>) {
  const field = useNumberText(
    { form, name },
    (text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN),
    String,
  );
  return <TextBox inputMode="numeric" {...field} {...box} />;
}
