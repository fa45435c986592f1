import { findOption } from "@yearbook/common/rules/clothing/options";
import { parseSizeTable, readMeasurement } from "@yearbook/common/rules/clothing/sizeTable";
import {
  sizeTableSchema,
  type OptionDraft,
  type SizeTable,
} from "@yearbook/common/schemas/clothing";
import { useState } from "react";
import { View } from "react-native";
import { z } from "zod";
import { Button } from "../../../components/buttons/Button";
import { Notice } from "../../../components/feedback/Notice";
import { ChoiceField } from "../../../components/fields/ChoiceFields";
import { SubmitButton } from "../../../components/fields/SubmitButton";
import { TextField } from "../../../components/fields/TextField";
import { TextBox } from "../../../components/inputs/TextBox";
import { Sheet } from "../../../components/overlays/Sheet";
import { Label } from "../../../components/text/Typography";
import { useErrorText } from "../../../hooks/api/useErrorText";
import { useForm } from "../../../hooks/forms/useForm";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";
import { MEASURES, rowFor } from "../measurements";
import { useFormats } from "../useFormats";

const unitSchema = sizeTableSchema.shape.unit;
const cellSchema = z.string().transform(readMeasurement).pipe(z.string());
const schema = z.object({
  unit: unitSchema,
  rows: z.array(z.object({ size: z.string(), chest: cellSchema, length: cellSchema })),
});

interface Props {
  table: SizeTable | null | undefined;
  sizes: OptionDraft[];
  onSave: (table: SizeTable | null) => void;
  onClose: () => void;
}

/** A row for each of the item's sizes, typed in or filled from a pasted table. */
export function SizeTableSheet({ table, sizes, onSave, onClose }: Props) {
  const t = useClothingText();
  const kit = useKitText();
  const errorText = useErrorText();
  const { measurement } = useFormats();
  const [paste, setPaste] = useState<{ text: string; read?: SizeTable; error?: string }>();

  const rowsOf = (source: Props["table"]) =>
    sizes.map(({ name }) => {
      const { chest = "", length = "" } = rowFor(source, name) ?? {};
      return { size: name, chest: measurement(chest), length: measurement(length) };
    });
  const form = useForm(
    schema,
    { unit: table?.unit ?? "cm", rows: rowsOf(table) },
    { guard: false, explain: () => t("sizeTable.invalid") },
  );

  const isOffered = (size: string) => !!findOption("size", sizes, size);
  const sizesIn = (read?: SizeTable) => read?.rows.map(({ size }) => size) ?? [];

  function readPasted(text: string) {
    try {
      const read = text.trim() ? parseSizeTable(text) : undefined;
      if (read && !sizesIn(read).some(isOffered)) {
        return setPaste({
          text,
          error: t("sizeTable.noMatch", { names: sizesIn(read).join(", ") }),
        });
      }
      setPaste({ text, read });
      if (!read) return;
      const change = { shouldDirty: true, shouldValidate: true };
      form.setValue("unit", read.unit, change);
      form.setValue("rows", rowsOf(read), change);
    } catch (refusal) {
      setPaste({ text, error: errorText(refusal) });
    }
  }

  function finish(saved: SizeTable | null) {
    onSave(saved);
    onClose();
  }
  const save = form.submit(({ unit, rows }) => {
    const filled = rows.filter(({ chest, length }) => chest || length);
    finish(filled.length > 0 ? { unit, rows: filled } : null);
  });

  const pasted = sizesIn(paste?.read);
  const leftOut = pasted.filter((size) => !isOffered(size));
  return (
    <Sheet
      title={t("sizeTable.title")}
      onClose={onClose}
      footer={<SubmitButton form={form} label={kit("done")} onPress={save} />}
    >
      <TextBox
        multiline
        lines={2}
        value={paste?.text ?? ""}
        onChangeText={readPasted}
        label={t("sizeTable.paste")}
        hint={t("sizeTable.pasteHint")}
        error={paste?.error}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {pasted.length > 0 && (
        <Notice
          mood="success"
          title={t("sizeTable.read", { count: pasted.length - leftOut.length })}
          text={leftOut.length > 0 ? t("sizeTable.leftOut", { names: leftOut.join(", ") }) : ""}
        />
      )}
      <ChoiceField
        hideLabel
        form={form}
        name="unit"
        label={t("sizeTable.unit")}
        choices={unitSchema.options.map((value) => ({
          value,
          label: t(`sizeTable.units.${value}`),
        }))}
      />
      <View className="gap-2">
        <View aria-hidden className="flex-row gap-2">
          <Label className="w-1/4">{t("size")}</Label>
          {MEASURES.map((measure) => (
            <Label key={measure} className="flex-1">
              {t(`sizeTable.${measure}`)}
            </Label>
          ))}
        </View>
        {sizes.map(({ name }, index) => (
          <View key={name} className="flex-row gap-2">
            <Label className="w-1/4 pt-3">{name}</Label>
            {MEASURES.map((measure) => (
              <View key={measure} className="flex-1">
                <TextField
                  hideLabel
                  form={form}
                  name={`rows.${index}.${measure}`}
                  label={`${t(`sizeTable.${measure}`)}, ${name}`}
                  // A range needs the dash, which the decimal keypad lacks.
                  keyboardType="numbers-and-punctuation"
                  autoComplete="off"
                />
              </View>
            ))}
          </View>
        ))}
      </View>
      {table && (
        <Button variant="destructive" label={t("sizeTable.remove")} onPress={() => finish(null)} />
      )}
    </Sheet>
  );
}
