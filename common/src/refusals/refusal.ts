import type { Language } from "../schemas/basics";
import { accountsRefusals } from "./accounts";
import { backPrintRefusals } from "./backPrint";
import { broadcastsRefusals } from "./broadcasts";
import { clothingRefusals } from "./clothing";
import { exportsRefusals } from "./exports";
import { forumRefusals } from "./forum";
import { generalRefusals } from "./general";
import { ideasRefusals } from "./ideas";
import { mediaRefusals } from "./media";
import { mottosRefusals } from "./mottos";
import { pollsRefusals } from "./polls";
import { printsRefusals } from "./prints";
import { profilesRefusals } from "./profiles";
import { quotesRefusals } from "./quotes";
import { reportsRefusals } from "./reports";
import { samplesRefusals } from "./samples";
import { sponsorsRefusals } from "./sponsors";

export const REFUSALS = {
  ...generalRefusals,
  ...accountsRefusals,
  ...clothingRefusals,
  ...exportsRefusals,
  ...printsRefusals,
  ...backPrintRefusals,
  ...mottosRefusals,
  ...ideasRefusals,
  ...pollsRefusals,
  ...mediaRefusals,
  ...profilesRefusals,
  ...quotesRefusals,
  ...sponsorsRefusals,
  ...forumRefusals,
  ...broadcastsRefusals,
  ...samplesRefusals,
  ...reportsRefusals,
};

export type RefusalCode = keyof typeof REFUSALS;
export type RefusalDetails = Record<string, string | number | object>;

export const isRefusalCode = (code: string): code is RefusalCode => Object.hasOwn(REFUSALS, code);

export const fillDetails = (sentence: string, details: RefusalDetails): string =>
  sentence.replace(/\{(\w+)\}/g, (_, name: string) => String(details[name] ?? ""));

export const refusalText = (code: RefusalCode, language: Language, details: RefusalDetails = {}) =>
  fillDetails(REFUSALS[code][language], details);

/** The one error type for everything the service declines to do. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    readonly details?: RefusalDetails,
  ) {
    super(refusalText(code, "en", details));
    this.status = REFUSALS[code].status;
  }
}
