/** The part of JSON Schema that the API description uses. */
export type Schema = Record<string, any>;

/** Gives a real value for a field of this name, if it knows one. */
export type Known = (name: string) => unknown;

const NO_SUCH_ID = "01900000-0000-7000-8000-000000000000";
const WRONG_ANYWHERE = [undefined, null, true, -1, "x", [], [null], {}];
const ODD_TEXT = [
  ...["", " ", "a\u0000b", "\ud800", "😀‮\r\n\t", "%_\\'\"<=>{}$&([*", "__proto__", "constructor"],
  ...[NO_SUCH_ID, "2027-02-30", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
  "9999-12-31T23:59:59Z",
];
const ODD_NUMBERS = [0, 0.5, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308];

const branchesOf = (schema: Schema): Schema[] => schema.anyOf ?? schema.oneOf ?? [schema];
const isObject = (value: any) => value?.constructor === Object;

/** A value that the schema allows. `whole` adds the optional fields. */
export function example(described: Schema, known: Known, whole: boolean, name = ""): any {
  const schema = branchesOf(described)[0]!;
  if (schema.type === "object") {
    const fields = Object.entries<Schema>(schema.properties ?? {})
      .filter(([field]) => whole || schema.required?.includes(field))
      .map(([field, inner]) => [field, example(inner, known, whole, field)]);
    return Object.fromEntries(fields);
  }
  if (schema.type === "array")
    return [example(schema.items ?? {}, known, whole, name.slice(0, -1))];
  if ("const" in schema) return schema.const;
  if (schema.enum) return schema.enum[0];
  if (schema.type === "boolean") return false;
  if (/integer|number/.test(schema.type)) return Math.max(schema.minimum ?? 1, 1);
  return known(name) ?? "Example";
}

function extremes(schema: Schema, value: any): unknown[] {
  const { type, minimum, maximum, maxLength = 5000, maxItems = 500 } = schema;
  if (schema.enum) return schema.enum;
  if (/integer|number/.test(type)) return [...ODD_NUMBERS, minimum, maximum, maximum + 1];
  if (type === "string") return [...ODD_TEXT, "ẞ".repeat(maxLength), "x".repeat(maxLength + 1)];
  if (type === "array") return [2, maxItems, maxItems + 1].map((n) => Array(n).fill(value?.[0]));
  return type === "boolean" ? [false] : [];
}

/** Copies of `value` in which one place, at any depth, is wrong, missing or extreme. */
export function* variations(described: Schema, value: any, known: Known): Generator<any> {
  yield* WRONG_ANYWHERE;
  for (const schema of branchesOf(described)) {
    if (schema.type === "array") {
      const [first, ...rest] =
        Array.isArray(value) && value.length ? value : example(schema, known, false);
      yield* extremes(schema, [first]);
      for (const item of variations(schema.items ?? {}, first, known)) yield [item, ...rest];
    } else if (schema.type === "object") {
      const base = isObject(value) ? value : example(schema, known, false);
      const fields = Object.entries<Schema>(schema.properties ?? {});
      if (isObject(schema.additionalProperties) && fields.length === 0) {
        yield* ODD_TEXT.map((key) => ({ [key]: "x" }));
        fields.push([Object.keys(base)[0] ?? "key", schema.additionalProperties]);
      }
      for (const [name, inner] of fields) {
        const own = base[name] ?? example(inner, known, false, name);
        for (const other of [own, ...variations(inner, own, known)])
          yield { ...base, [name]: other };
      }
    } else {
      yield* extremes(schema, value);
    }
  }
}
