import { answerInWords, answerLimit } from "@yearbook/common/rules/profileAnswers";
import type { Answers, ProfileField } from "@yearbook/common/schemas/profiles";
import { useField } from "../../components/fields/useField";
import { ChoiceChips } from "../../components/inputs/ChoiceChips";
import { TextBox } from "../../components/inputs/TextBox";
import { useDateLocale } from "../../translations/dateLocale";
import { useProfilesText } from "../../translations/profiles";
import type { ProfileForm } from "./useProfileForm";

type Props = Pick<ProfileForm, "form" | "noteChange"> & { field: ProfileField };

export function AnswerField({ field, form, noteChange }: Props) {
  const t = useProfilesText();
  const locale = useDateLocale();
  const { key, type, options = [] } = field;
  const bound = useField<string | undefined, Answers, Answers>({ form, name: key });
  const { value = "", error, ref, onBlur } = bound;
  const labels = { label: field.label, optional: !field.required, error };

  function change(answer: string) {
    bound.onChange(answer);
    noteChange(field, answer);
  }

  if (type === "choice") {
    // An answer that is no option any more stays visible until another is picked.
    const shown = [...new Set([...options, value])].filter(Boolean);
    return (
      <ChoiceChips
        {...labels}
        choices={shown.map((option) => ({ value: option, label: option }))}
        value={value}
        onChange={(option) => change(option === value && !field.required ? "" : option)}
      />
    );
  }

  const box = { ...labels, value, ref, onBlur, onChangeText: change };
  if (type === "long") return <TextBox {...box} multiline limit={answerLimit(field)} />;
  if (type === "short") return <TextBox {...box} />;
  const understood = answerInWords(field, value, locale);
  return (
    <TextBox
      {...box}
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      hint={understood === value ? t("dateExample") : understood}
    />
  );
}
