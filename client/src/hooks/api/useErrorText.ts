import { Refusal, isRefusalCode, refusalText } from "@yearbook/common/refusals/refusal";
import { useCallback } from "react";
import { ApiError } from "../../services/api/apiError";
import { useLanguage } from "../../translations/i18n";
import { useKitText } from "../../translations/kit";

export { isOffline, isRefusal, isUnconfirmed } from "../../services/api/apiError";

/** Gives the sentence for any error, in the person's language. */
export function useErrorText() {
  const t = useKitText();
  const language = useLanguage();
  return useCallback(
    (error: unknown): string => {
      if (error instanceof Refusal) return refusalText(error.code, language, error.details);
      if (!(error instanceof ApiError)) return t("errors.unexpected");
      if (!error.refusal) return t(error.kind === "timeout" ? "errors.timeout" : "errors.offline");
      const { code, details, message } = error.refusal;
      // A newer server may know refusals that this app does not.
      return isRefusalCode(code) ? refusalText(code, language, details) : message;
    },
    [t, language],
  );
}
