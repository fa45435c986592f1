import type { TFunction } from "i18next";
import type { z } from "zod";

/** A sentence for a failed check. The schemas' own messages are English, and meant for the API. */
export function issueText(issue: z.core.$ZodIssue, t: TFunction<"kit">): string {
  const isEmpty = issue.input === undefined || issue.input === null || issue.input === "";
  if (issue.code === "custom" && typeof issue.params?.text === "string") return issue.params.text;
  if (issue.code === "invalid_value") return t("form.choose");
  if (isEmpty) return t("form.required");

  switch (issue.code) {
    case "too_small": {
      const limit = String(issue.minimum);
      if (issue.origin === "string") return t("form.tooShort", { limit });
      return t(issue.origin === "array" ? "form.tooFew" : "form.tooSmall", { limit });
    }
    case "too_big": {
      const limit = String(issue.maximum);
      if (issue.origin === "string") return t("form.tooLong", { limit });
      return t(issue.origin === "array" ? "form.tooMany" : "form.tooBig", { limit });
    }
    case "invalid_format":
      return t(/email$/i.test(String(issue.path.at(-1))) ? "form.email" : "form.invalid");
    case "invalid_type":
      return t(["int", "number"].includes(issue.expected) ? "form.wholeNumber" : "form.invalid");
    default:
      return t("form.invalid");
  }
}
