import { useState } from "react";
import { TextInput, View } from "react-native";
import { Title } from "../../components/text/Typography";
import { Labelled, type LabelProps } from "../../components/inputs/Labelled";
import { inputBorder } from "../../components/inputs/TextBox";

export const CODE_LENGTH = 6;

/** Finds the code in whatever is pasted, be it "123 456" or the mail's whole subject. */
const codeIn = (text: string) =>
  /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, "").slice(0, CODE_LENGTH);

/** Not wholly transparent, which Android takes for no colour and draws in black. */
const UNSEEN_TEXT = { color: "#00000001" };

interface Props extends LabelProps {
  value: string;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** Six boxes under one unseen input, so that pasting and autofill work as in any field. */
export function CodeBoxes({ value, onChange, onSubmit, ...labels }: Props) {
  const [isFocused, setFocused] = useState(false);
  const cursor = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <Labelled {...labels}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`min-h-14 flex-1 items-center justify-center rounded-xl bg-card ${inputBorder(isFocused && index === cursor, !!labels.error)}`}
            >
              <Title className="text-2xl">{value[index]}</Title>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={labels.label}
          aria-invalid={!!labels.error}
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          onChangeText={(text) => onChange(codeIn(text))}
          onSubmitEditing={onSubmit}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          // iOS passes no touches to a view that is wholly transparent.
          className="absolute inset-0 text-[16px] web:opacity-0"
          style={UNSEEN_TEXT}
        />
      </View>
    </Labelled>
  );
}
