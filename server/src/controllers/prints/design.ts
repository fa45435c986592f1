import { USUAL_SIZES } from "@yearbook/common/rules/prints/positions";
import type { Lettering } from "@yearbook/common/schemas/prints";
import { letteringOf } from "../../models/prints/lettering";
import type { Design } from "../../views/prints";
import type { MemberContext } from "../call";

type Open = keyof Lettering | "widthMm";

/** Fills what a draft leaves open from its position and the class's lettering. */
export async function designOf(
  { db, classId }: MemberContext,
  draft: Omit<Design, Open> & Partial<Pick<Design, Open>>,
): Promise<Design> {
  const { source, position, text, subline, layout, heading } = draft;
  const usual = await letteringOf(db, classId);
  const {
    style = usual.style,
    accent = usual.accent,
    widthMm = USUAL_SIZES[position].widthMm,
  } = draft;
  return { source, position, widthMm, style, accent, text, subline, layout, heading };
}
