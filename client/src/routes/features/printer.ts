import type { StackScreens } from "../stackScreen";

export type PrinterParams = Record<never, never>;

export const printerScreens: StackScreens<PrinterParams> = {};
