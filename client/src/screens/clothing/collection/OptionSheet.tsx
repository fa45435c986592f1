import { CLOTHING_LIMITS } from "@yearbook/common/limits/clothing";
import { shadeOf, type OptionKind } from "@yearbook/common/rules/clothing/options";
import { line } from "@yearbook/common/schemas/basics";
import {
  optionNameSchema,
  swatchSchema,
  type OptionDraft,
} from "@yearbook/common/schemas/clothing";
import { View } from "react-native";
import { z } from "zod";
import { Swatch } from "../../../components/clothing/Swatch";
import { SwatchButton } from "../../../components/clothing/SwatchButton";
import { SubmitButton } from "../../../components/fields/SubmitButton";
import { TextField } from "../../../components/fields/TextField";
import { Labelled } from "../../../components/inputs/Labelled";
import { Sheet } from "../../../components/overlays/Sheet";
import { useForm } from "../../../hooks/forms/useForm";
import { useClothingText } from "../../../translations/clothing";
import { useKitText } from "../../../translations/kit";

const { optionsPerItem, optionNameLength } = CLOTHING_LIMITS;

/** Shades between those of the palette. Any other can be typed as a code. */
const SHADES = `
  #f7d4c4 #f6e7a8 #bfe8d2 #bfe3e8 #c9d0f2 #ecc9e6 #e2e2e0
  #f07c6c #d9a520 #5fc39a #2aa5b3 #6f8fd0 #d6499a #8b8d91
  #a8472a #8a6d3b #3d6b4f #14606b #3a4f7a #6d2f5f #2f3136
`
  .trim()
  .split(/\s+/);

const shadeSchema = z
  .string()
  .trim()
  .transform((code) => (code ? code.replace(/^#?/, "#") : null))
  .pipe(swatchSchema.nullable());

const oneSchema = z.object({ name: optionNameSchema, shade: shadeSchema });
const severalSchema = oneSchema.extend({
  name: line(optionsPerItem * optionNameLength).refine((text) =>
    splitSizes(text).every((name) => name.length <= optionNameLength),
  ),
});

/** The comma of a half size, as in "42,5", parts nothing. */
const splitSizes = (text: string) => text.split(/;|,(?!5\b)/).flatMap((name) => name.trim() || []);

interface Props {
  kind: OptionKind;
  /** Left out for a new one. */
  option?: OptionDraft;
  /** May throw a refusal, which the sheet then shows. */
  onSave: (drafts: OptionDraft[]) => void;
  onClose: () => void;
}

export function OptionSheet({ kind, option, onSave, onClose }: Props) {
  const t = useClothingText();
  const kit = useKitText();
  const takesSeveral = kind === "size" && !option;
  const form = useForm(
    takesSeveral ? severalSchema : oneSchema,
    { name: option?.name ?? "", shade: option?.swatch ?? "" },
    {
      guard: false,
      explain({ path, code }) {
        if (path[0] === "shade") return t("item.shadeInvalid");
        return code === "custom"
          ? kit("form.tooLong", { limit: String(optionNameLength) })
          : undefined;
      },
    },
  );
  const save = form.submit(({ name: typed, shade }) => {
    const names = takesSeveral ? splitSizes(typed) : [typed];
    onSave(
      names.map((name) => ({ ...option, name, swatch: shadeOf({ name, swatch: shade }, option) })),
    );
    onClose();
  });
  const shade = shadeSchema.safeParse(form.watch("shade")).data;

  return (
    <Sheet
      title={option ? t("item.editOption", { name: option.name }) : t(`item.own.${kind}`)}
      onClose={onClose}
      footer={<SubmitButton form={form} label={kit(option ? "done" : "add")} onPress={save} />}
    >
      <TextField
        form={form}
        name="name"
        label={t(kind)}
        hint={takesSeveral ? t("item.ownSizeHint") : undefined}
        autoFocus={!option}
        onSubmitEditing={kind === "size" ? save : undefined}
      />
      {kind === "colour" && (
        <>
          <Labelled label={t("item.shade")}>
            <View role="radiogroup" aria-label={t("item.shade")} className="flex-row flex-wrap">
              {SHADES.map((swatch) => (
                <SwatchButton
                  key={swatch}
                  role="radio"
                  swatch={swatch}
                  label={swatch}
                  selected={swatch === shade}
                  onPress={() => form.setValue("shade", swatch, { shouldValidate: true })}
                />
              ))}
            </View>
          </Labelled>
          <TextField
            optional
            form={form}
            name="shade"
            label={t("item.shadeCode")}
            leading={<Swatch swatch={shade} />}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      )}
    </Sheet>
  );
}
