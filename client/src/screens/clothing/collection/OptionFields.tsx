import { findOption, paletteSwatch } from "@yearbook/common/rules/clothing/options";
import { PALETTE } from "@yearbook/common/rules/clothing/palette";
import { SIZE_PRESETS } from "@yearbook/common/rules/clothing/sizes";
import type { OptionDraft } from "@yearbook/common/schemas/clothing";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { SwatchButton } from "../../../components/clothing/SwatchButton";
import { Chip } from "../../../components/inputs/Chip";
import { Labelled } from "../../../components/inputs/Labelled";
import { useClothingText } from "../../../translations/clothing";
import { useLanguage } from "../../../translations/i18n";
import { rowFor } from "../measurements";
import { OptionList } from "./OptionList";
import type { ItemForm } from "./useItemForm";

export function ColoursField({ form: { control } }: { form: ItemForm }) {
  const t = useClothingText();
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: "colours" });
  const colours = field.value;

  function swatchButton({ swatch, [language]: name }: (typeof PALETTE)[number]) {
    const isIt = (colour: OptionDraft) => paletteSwatch(colour.name) === swatch;
    const selected = colours.some(isIt);
    const toggle = () =>
      field.onChange(
        selected ? colours.filter((other) => !isIt(other)) : [...colours, { name, swatch }],
      );
    return (
      <SwatchButton
        key={swatch}
        role="checkbox"
        label={name}
        onPress={toggle}
        {...{ swatch, selected }}
      />
    );
  }

  return (
    <Labelled label={t("colours")} error={fieldState.error?.message}>
      <View role="group" aria-label={t("item.palette")} className="flex-row flex-wrap">
        {PALETTE.map(swatchButton)}
      </View>
      <OptionList kind="colour" options={colours} onChange={field.onChange} />
    </Labelled>
  );
}

export function SizesField({ form: { control } }: { form: ItemForm }) {
  const t = useClothingText();
  const { field, fieldState } = useController({ control, name: "sizes" });
  const table = useController({ control, name: "sizeTable" }).field;
  function renameRow(from: string, size: string) {
    if (!table.value) return;
    const renamed = rowFor(table.value, from);
    const rows = table.value.rows.map((row) => (row === renamed ? { ...row, size } : row));
    table.onChange({ ...table.value, rows });
  }
  /** A size that is there already keeps its surcharge. */
  const draftOf = (name: string) => ({ ...findOption("size", field.value, name), name });
  const presets = [
    { label: t("item.presets.adults"), names: SIZE_PRESETS.adults },
    { label: t("item.presets.children"), names: SIZE_PRESETS.children },
    { label: t("item.presets.oneSize"), names: [t("item.presets.oneSize")] },
  ];
  const current = field.value.map(({ name }) => name).join();
  return (
    <Labelled label={t("sizes")} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={t("sizes")} className="flex-row flex-wrap gap-2 pb-1">
        {presets.map(({ label, names }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            selected={names.join() === current}
            onPress={() => field.onChange(names.map(draftOf))}
          />
        ))}
      </View>
      <OptionList
        kind="size"
        options={field.value}
        onChange={field.onChange}
        onRename={renameRow}
      />
    </Labelled>
  );
}
