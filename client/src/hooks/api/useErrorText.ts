import { Refusal, isRefusalCode, refusalText } from "@yearbook/common/refusals/refusal";
import { useCallback } from "react";
import { ApiError } from "../../services/api/apiError";
import { useLanguage } from "../../translations/i18n";
import { useKitText } from "../../translations/kit";
import { useWritesText } from "../../translations/writes";

export { isOffline, isRefusal } from "../../services/api/apiError";

/** Gives the sentence for any error, in the person's language. */
export function useErrorText() {
  const t = useKitText();
  const writes = useWritesText();
  const language = useLanguage();
  return useCallback(
    (error: unknown): string => {
      if (error instanceof Refusal) return refusalText(error.code, language, error.details);
      if (!(error instanceof ApiError)) return t("errors.unexpected");
      const { kind, refusal } = error;
      if (kind === "offline" || kind === "timeout") return t(`errors.${kind}`);
      if (kind !== "refusal") return writes(`errors.${kind}`);
      if (!refusal) return t("errors.unexpected");
      const { code, details, message } = refusal;
      // A newer server may know refusals that this app does not.
      return isRefusalCode(code) ? refusalText(code, language, details) : message;
    },
    [t, writes, language],
  );
}
