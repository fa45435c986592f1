import { INKS } from "@yearbook/common/rules/prints/inks";
import { USUAL_SIZES, type Position } from "@yearbook/common/rules/prints/positions";
import {
  printDraftSchema,
  printFileSchema,
  type Lettering,
  type Print,
  type PrintFile,
} from "@yearbook/common/schemas/prints";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { useEditForm } from "../../../hooks/forms/useEditForm";
import { useLanguage } from "../../../translations/i18n";
import { usePrintsText } from "../../../translations/prints";

const schema = printDraftSchema
  .omit({ pictureId: true, originalId: true })
  .required()
  .extend({ picture: printFileSchema.nullable(), original: printFileSchema.nullable() });

export type Draft = Omit<
  Print,
  "id" | "roundId" | "itemId" | "position" | "drawingKey" | "warnings"
>;

interface Start {
  position: Position;
  saved: Print | undefined;
  /** The item's prints at other positions. */
  beside: Print[];
  lettering: Lettering;
  others: ClothingItem[];
}

/** A new print starts as what most classes have there, in the style and ink of the item's others. */
export function usePrintForm({ position, saved, beside, lettering, others }: Start) {
  const t = usePrintsText();
  const language = useLanguage();
  const [white, black] = INKS;
  const sibling = beside.find(({ source }) => source !== "picture");
  const { style, accent, ink, inkOnLight } = sibling ?? {
    ...lettering,
    ink: white[language],
    inkOnLight: black[language],
  };
  const usual: Draft = {
    ...{ style, accent, ink, inkOnLight },
    source: position === "back" ? "names" : "motto",
    widthMm: USUAL_SIZES[position].widthMm,
    text: "",
    subline: "",
    layout: "year",
    heading: t("editor.usualHeading"),
    picture: null,
    original: null,
    alsoOn: [],
  };
  const nameOf = (file: PrintFile | null) => file?.name ?? "";
  return useEditForm(
    schema.refine(({ source, picture }) => source !== "picture" || picture, {
      path: ["picture"],
      params: { text: t("editor.needsPicture") },
    }),
    saved ?? usual,
    {
      fields: {
        source: { label: t("editor.source"), show: (source) => t(`sources.${source}`) },
        widthMm: t("editor.width"),
        style: { label: t("style"), show: (style) => t(`styles.${style}`) },
        accent: t("editor.accent"),
        text: t("editor.text"),
        subline: t("editor.subline"),
        layout: { label: t("editor.layout"), show: (layout) => t(`layouts.${layout}`) },
        heading: t("editor.heading"),
        ink: t("editor.inkOnDark"),
        inkOnLight: t("editor.inkOnLight"),
        picture: { label: t("sources.picture"), show: nameOf },
        original: { label: t("editor.original"), show: nameOf },
        alsoOn: {
          label: t("editor.alsoOn"),
          show: (ids) =>
            others.flatMap(({ id, name }) => (ids.includes(id) ? name : [])).join(", "),
        },
      },
    },
  );
}

export type PrintForm = ReturnType<typeof usePrintForm>;
