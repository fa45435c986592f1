import { PROFILE_LIMITS } from "../limits/profiles";
import { Refusal } from "../refusals/refusal";
import type { Answers, ProfileField } from "../schemas/profiles";
import { cleanLine } from "./text";
import { formatInstant, type DateLocale } from "./timeZones";
import { readingsOfDate } from "./typedDates";

export const answerLimit = ({ type }: ProfileField): number =>
  type === "long" ? PROFILE_LIMITS.longAnswerLength : PROFILE_LIMITS.shortAnswerLength;

/** Why this answer cannot be submitted, if it cannot. A draft may hold anything. */
export function answerProblem(field: ProfileField, typed = ""): Refusal | undefined {
  const { label, type } = field;
  const answer = cleanLine(typed);
  if (!answer) return field.required ? new Refusal("answer_missing", { label }) : undefined;
  const limit = answerLimit(field);
  if (typed.trim().length > limit) return new Refusal("answer_too_long", { label, limit });
  if (type === "choice" && !field.options?.includes(answer)) {
    return new Refusal("answer_not_an_option", { label });
  }
  const readings = type === "date" ? readingsOfDate(answer).length : 1;
  if (readings === 1) return undefined;
  return new Refusal(readings ? "answer_ambiguous_date" : "answer_not_a_date", { label });
}

/** An answer as classmates and the export show it: every date in one spelling. */
export function answerInWords(field: ProfileField, answer: string, locale: DateLocale): string {
  const [day, other] = field.type === "date" ? readingsOfDate(answer) : [];
  return day && !other ? formatInstant(day, "UTC", locale, "date") : answer;
}

/** Leaves out the answers to fields that are no longer asked. */
export const answersTo = (fields: readonly ProfileField[], answers: Answers): Answers =>
  Object.fromEntries(fields.flatMap(({ key }) => (answers[key] ? [[key, answers[key]]] : [])));
