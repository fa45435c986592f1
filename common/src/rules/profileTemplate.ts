import { PROFILE_LIMITS } from "../limits/profiles";
import { Refusal } from "../refusals/refusal";
import type { FieldInput, ProfileField } from "../schemas/profiles";

const same = (a: string, b: string) => a.toLowerCase() === b.toLowerCase();

/** Why a field cannot stand in a template beside the others, if it cannot. */
export function fieldProblem(
  field: FieldInput,
  others: readonly FieldInput[],
): Refusal | undefined {
  const { key, label, options = [] } = field;
  if (others.some((other) => same(other.label, label) || (key && other.key === key))) {
    return new Refusal("field_repeated", { label });
  }
  const distinct = new Set(options.map((option) => option.toLowerCase())).size;
  if (field.type === "choice" && (distinct < 2 || distinct < options.length)) {
    return new Refusal("field_needs_options", { label });
  }
  return undefined;
}

export interface FieldHistory {
  fields: ProfileField[];
  retiredFields: ProfileField[];
}

/**
 * Gives every wanted field its key. One that repeats the label of a field that was taken out gets
 * that field's key, and so its answers.
 */
export function reviseFields(
  before: FieldHistory,
  wanted: readonly FieldInput[],
  newKey: () => string,
): FieldHistory {
  let unused = [...before.fields, ...before.retiredFields].filter(
    (old) => !wanted.some(({ key }) => key === old.key),
  );
  const fields = wanted.map(({ options, ...field }) => {
    const key = field.key ?? unused.find((old) => same(old.label, field.label))?.key ?? newKey();
    unused = unused.filter((old) => old.key !== key);
    return { ...field, key, ...(field.type === "choice" && { options }) };
  });
  return { fields, retiredFields: unused.slice(0, PROFILE_LIMITS.retiredFields) };
}
