import type { PropsWithChildren } from "react";
import { ScrollView, View } from "react-native";
import { Chip, type ChipProps } from "./Chip";
import { Labelled, type LabelProps } from "./Labelled";

interface Choice<Value> extends Pick<ChipProps, "label" | "detail" | "leading" | "disabled"> {
  value: Value;
}

export interface ChipsProps<Value> extends LabelProps {
  choices: readonly Choice<Value>[];
  /** One line that scrolls sideways, for filters. Otherwise the chips wrap. */
  scroll?: boolean;
}

type GroupProps = PropsWithChildren<
  LabelProps & { scroll?: boolean; role: "radiogroup" | "group" }
>;

function ChipGroup({ scroll, role, children, ...labels }: GroupProps) {
  const chips = (
    <View
      role={role}
      aria-label={labels.label}
      className={`flex-row gap-2 ${scroll ? "" : "flex-wrap"}`}
    >
      {children}
    </View>
  );
  return (
    <Labelled {...labels}>
      {scroll ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Labelled>
  );
}

/** Chooses one. */
export function ChoiceChips<Value>({
  choices,
  value,
  onChange,
  ...group
}: ChipsProps<Value> & { value: Value | null | undefined; onChange: (value: Value) => unknown }) {
  return (
    <ChipGroup role="radiogroup" {...group}>
      {choices.map(({ value: own, ...chip }) => (
        <Chip
          key={String(own)}
          role="radio"
          selected={own === value}
          onPress={() => onChange(own)}
          {...chip}
        />
      ))}
    </ChipGroup>
  );
}

/** Chooses any number. */
export function MultiChoiceChips<Value>({
  choices,
  values,
  onChange,
  ...group
}: ChipsProps<Value> & { values: readonly Value[]; onChange: (values: Value[]) => unknown }) {
  const toggle = (own: Value) =>
    onChange(values.includes(own) ? values.filter((other) => other !== own) : [...values, own]);
  return (
    <ChipGroup role="group" {...group}>
      {choices.map(({ value: own, ...chip }) => (
        <Chip
          key={String(own)}
          selected={values.includes(own)}
          onPress={() => toggle(own)}
          {...chip}
        />
      ))}
    </ChipGroup>
  );
}
