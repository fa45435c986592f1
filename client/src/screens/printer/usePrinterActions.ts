import { sumOf } from "@yearbook/common/rules/arrays";
import type { Overview } from "@yearbook/common/schemas/printer";
import { showToast } from "../../hooks/prompts/toast";
import { confirm } from "../../hooks/prompts/confirm";
import { SHARES_FILES } from "../../hooks/api/useDownload";
import { useOrderExport, usePrinterSheet } from "../../hooks/clothing/usePrinter";
import { usePrinterText } from "../../translations/printer";

export const unavailablePieces = (overview?: Overview) =>
  sumOf(overview?.grids ?? [], (grid) => grid.unavailablePieces);

/** Resolves to whether to go on: it asks while orders remain that the printer cannot supply. */
export function useUnavailableWarning(overview?: Overview) {
  const t = usePrinterText();
  const count = unavailablePieces(overview);
  return async () =>
    count === 0 ||
    confirm({
      title: t("unavailable.title", { count }),
      message: t("unavailable.text"),
      action: t("unavailable.anyway"),
    });
}

export function usePrinterActions(overview?: Overview) {
  const t = usePrinterText();
  const everything = useOrderExport();
  const sheet = usePrinterSheet();
  const acceptsUnavailable = useUnavailableWarning(overview);
  const body = { roundId: overview?.roundId };

  const askingFirst = (download: () => Promise<boolean>) => async () => {
    if (!(await acceptsUnavailable())) return;
    if ((await download()) && !SHARES_FILES) showToast(t("export.done"));
  };

  return {
    exportAll: askingFirst(() => everything.run({ body: { ...body, kinds: ["orders"] } })),
    isExporting: everything.isPending,
    shareSheet: askingFirst(() => sheet.run({ body })),
    isSharingSheet: sheet.isPending,
  };
}
