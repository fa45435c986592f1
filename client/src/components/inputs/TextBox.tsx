import type { ComponentProps, ReactNode, Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { TextInput as PaperTextInput } from "react-native-paper";
import { useColours } from "../../theme/theme";
import { Labelled, type LabelProps } from "./Labelled";

type InputProps = Pick<
  ComponentProps<typeof PaperTextInput>,
  Exclude<keyof TextInputProps, "style">
>;

export interface TextBoxProps extends LabelProps, Omit<InputProps, "maxLength"> {
  /** Shows a counter. Longer text is not cut off: the form's check refuses it. */
  limit?: number;
  /** What the counter shows, where that is not the length of the text as typed. */
  used?: number;
  /** The lines that a multiline box shows. */
  lines?: number;
  /** Marks the box whose error is shown by a group around it. */
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const LINE_HEIGHT = 24;

/** Paper would animate a floating label with each letter, though ours stands above the box. */
const STILL = { roundness: 12, animation: { scale: 0 } };

/** The outline of a `TextBox`, for what looks like one. */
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
    used = props.value?.length ?? 0,
    lines = 4,
    leading,
    trailing,
    placeholder,
    ...input
  } = props;
  const colours = useColours();
  const counter = limit === undefined ? undefined : { used, limit };
  return (
    <Labelled {...{ label, hideLabel, optional, hint, error, counter }}>
      <PaperTextInput
        dense
        mode="outlined"
        theme={STILL}
        error={invalid}
        activeOutlineColor={colours.fill}
        maxFontSizeMultiplier={0}
        style={{ backgroundColor: colours.card }}
        {...input}
        // Paper gives its own input a fixed height, which large text outgrows.
        render={(native) => (
          <View className="flex-row items-center p-0.5">
            {!!leading && <View className="pl-3">{leading}</View>}
            <TextInput
              {...native}
              aria-label={label}
              aria-invalid={invalid}
              placeholder={placeholder}
              placeholderTextColor={colours.muted}
              onLayout={undefined}
              textAlignVertical={input.multiline ? "top" : "center"}
              className="min-w-0 flex-1 px-3 py-2.5 text-[1rem] text-ink web:max-h-[40vh] web:text-ellipsis web:outline-none web:[field-sizing:content] web:placeholder:text-muted"
              style={{ minHeight: (input.multiline ? lines : 1) * LINE_HEIGHT + 20 }}
            />
            {trailing}
          </View>
        )}
      />
    </Labelled>
  );
}
