import { doubtsAbout, heightMmOf } from "@yearbook/common/rules/prints/doubts";
import { INKS } from "@yearbook/common/rules/prints/inks";
import { USUAL_SIZES, type Position } from "@yearbook/common/rules/prints/positions";
import type { ClothingItem } from "@yearbook/common/schemas/clothing";
import { previewQuerySchema, type Print } from "@yearbook/common/schemas/prints";
import { usePreview } from "../../../hooks/prints/usePreview";
import { useLanguage } from "../../../translations/i18n";
import type { Draft } from "./usePrintForm";

interface Place {
  item: ClothingItem;
  position: Position;
  saved: Print | undefined;
  /** The item's prints at other positions. */
  beside: Print[];
  /** The items that may get the print too. */
  others: ClothingItem[];
}

/** What the form's values would print, and what is wrong or doubtful about that. */
export function useDraft(values: Draft, { item, position, saved, beside, others }: Place) {
  const language = useLanguage();
  const [white, black] = INKS;
  const { source, alsoOn } = values;
  const isPicture = source === "picture";
  const width = previewQuerySchema.shape.widthMm.safeParse(values.widthMm).data;
  const widthMm = width ?? USUAL_SIZES[position].widthMm;
  const design = previewQuerySchema.safeParse({ ...values, position, widthMm }).data;
  const preview = usePreview(design && { ...design, roundId: item.roundId });

  const ink = values.ink.trim();
  const inks = {
    ink: ink || white[language],
    inkOnLight: values.inkOnLight?.trim() || (ink ? null : black[language]),
  };
  // A picture is printed in its own colours, unless the API has given it an ink.
  const pictureInks = saved?.picture
    ? { ink: saved.ink, inkOnLight: saved.inkOnLight }
    : { ink: "", inkOnLight: null };
  const print = {
    ...{ source, position, widthMm },
    ...(isPicture ? pictureInks : inks),
    picture: isPicture ? values.picture : null,
    artwork: preview.drawing?.artwork,
  };
  const printed = [item, ...others.filter(({ id }) => alsoOn.includes(id))];
  const colours = printed
    .flatMap(({ colourOptions }) => colourOptions)
    .filter(({ name }, at, all) => all.findIndex((other) => other.name === name) === at);
  const positions = beside.map((other) => other.position);
  const doubts = doubtsAbout(print, { garment: item.garment, colours, positions }, print.artwork);
  const problem = preview.drawing?.problem;
  return {
    print,
    preview,
    colours,
    heightMm: heightMmOf(print, print.artwork),
    findings: problem ? [problem, ...doubts] : doubts,
  };
}
