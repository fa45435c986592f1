import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { useColours } from "../../theme/theme";
import { Labelled, type LabelProps } from "./Labelled";

export interface TextBoxProps extends LabelProps, Omit<TextInputProps, "maxLength"> {
  /** Shows a counter. Longer text is not cut off: the form's check refuses it. */
  limit?: number;
  /** The lines that a multiline box shows. */
  lines?: number;
  /** Marks the box whose error is shown by a group around it. */
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const LINE_HEIGHT = 24;

export function inputBorder(isFocused: boolean, isInvalid: boolean) {
  if (isInvalid) return "border-2 border-warn";
  return isFocused ? "border-2 border-fill" : "border border-line p-px";
}

/** A text input outside a form. In a form use `TextField`. */
export function TextBox(props: TextBoxProps) {
  const {
    label,
    hideLabel,
    optional,
    hint,
    error,
    invalid = !!error,
    limit,
    lines = 4,
    leading,
    trailing,
    ...input
  } = props;
  const [isFocused, setFocused] = useState(false);
  const colours = useColours();
  const counter = limit === undefined ? undefined : { used: input.value?.length ?? 0, limit };
  return (
    <Labelled {...{ label, hideLabel, optional, hint, error, counter }}>
      <View
        className={`flex-row items-center rounded-xl bg-card ${inputBorder(isFocused, invalid)}`}
      >
        {!!leading && <View className="pl-3">{leading}</View>}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          placeholderTextColor={colours.muted}
          cursorColor={colours.fill}
          textAlignVertical={input.multiline ? "top" : "center"}
          className="min-w-0 flex-1 px-3 py-2.5 text-[1rem] text-ink web:max-h-[40vh] web:text-ellipsis web:outline-none web:[field-sizing:content] web:placeholder:text-muted"
          {...input}
          style={{ minHeight: (input.multiline ? lines : 1) * LINE_HEIGHT + 20 }}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
    </Labelled>
  );
}
