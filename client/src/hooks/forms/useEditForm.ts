import { isSame, merge, type Side } from "@yearbook/common/rules/edits";
import { useEffect, useRef, useState } from "react";
import type { DefaultValues, FieldValues, Path, PathValue } from "react-hook-form";
import type { z } from "zod";
import { isRefusal } from "../../services/api/apiError";
import { useFrontOverlay } from "../prompts/openOverlays";
import { useForm, type FormOptions } from "./useForm";

/** A field's label, with a way to word its value where that is no text, flag or list of names. */
type Shown<Value> = string | { label: string; show: (value: Value) => string };

interface Options<Input, Saved> extends FormOptions {
  fields: { [Name in keyof Input]?: Shown<Input[Name]> };
  /** The form's values for a record. Without it, they are the record's own `fields`. */
  valuesOf?: (record: Saved) => Partial<Input>;
}

/** Bodies for the save. With their `seen`, the server refuses to overwrite a newer value. */
export interface Edit<Output, Saved = object> {
  changes: Partial<Output> & { seen: object };
  /** For an endpoint that needs every field. */
  whole: Output & { seen: object };
  /** The record that the form's values rest on. */
  record: Saved;
}

/** A field that someone else has changed too. */
export interface Clash {
  label: string;
  theirs: unknown;
  choose: (side: Side) => void;
}

const MOST_TRIES = 3;

const pick = (source: FieldValues, names: string[]): FieldValues =>
  Object.fromEntries(names.map((name) => [name, source[name] ?? null]));

/**
 * `useForm` for a record that others may change meanwhile. Pass the record as it is now, or the
 * blank one for a new record. Untouched fields follow it and lists merge; where both changed the
 * same thing, `SubmitButton` shows the other value and saves nothing until one is chosen.
 */
export function useEditForm<
  Input extends FieldValues,
  Output extends FieldValues,
  Saved extends object,
>(
  schema: z.ZodType<Output, Input>,
  record: Saved,
  options: Options<NoInfer<Input>, NoInfer<Saved>>,
) {
  const { fields, valuesOf = (saved) => pick(saved, Object.keys(fields)), ...rest } = options;
  const start: FieldValues = valuesOf(record);
  const form = useForm(schema, start as DefaultValues<Input>, rest);
  const base = useRef({ record, values: start });
  const followed = useRef(record);
  const [clashes, setClashes] = useState<Record<string, { before: unknown; theirs: unknown }>>({});

  const setField = (name: string, value: unknown) =>
    form.setValue(name as Path<Input>, value as PathValue<Input, Path<Input>>, {
      shouldDirty: true,
    });

  /** Rests the form on a newer record. Says whether that went without a clash. */
  function adopt(newer: Saved) {
    const { values: old } = base.current;
    const values: FieldValues = valuesOf(newer);
    base.current = { record: newer, values };
    const open = { ...clashes };
    for (const [name, theirs] of Object.entries(values)) {
      if (isSame(theirs, old[name])) continue;
      const { before } = open[name] ?? { before: old[name] };
      const mine: unknown = form.getValues()[name];
      const merged = merge(before, mine, theirs, "mine");
      delete open[name];
      if (!isSame(merged, merge(before, mine, theirs, "theirs"))) open[name] = { before, theirs };
      else if (!isSame(merged, mine)) setField(name, merged);
    }
    if (!isSame(values, old)) {
      form.resetDefaultValues(values as Input);
      setClashes(open);
    }
    return Object.keys(open).length === 0;
  }

  // A sheet may be editing its copy of an entry, and a save's own result is no news.
  const mustWait = useFrontOverlay() !== undefined || form.isSubmitting;
  useEffect(() => {
    if (mustWait || isSame(record, followed.current)) return;
    followed.current = record;
    adopt(record);
  });

  function editOf(values: Output): Edit<Output, Saved> {
    const { record: saved, values: old } = base.current;
    const before = schema.safeParse(old).data ?? old;
    const names = Object.keys(values);
    const changed = names.filter((name) => !isSame(values[name], before[name]));
    return {
      changes: { ...(pick(values, changed) as Partial<Output>), seen: pick(saved, changed) },
      whole: { ...values, seen: pick(saved, names) },
      record: saved,
    };
  }

  const submit = (save: (values: Output, edit: Edit<Output, Saved>) => unknown) => async () => {
    let mayTry = Object.keys(clashes).length === 0;
    for (let tries = 1; mayTry; tries++) {
      const failure = await form.attempt(async (values) => {
        const sent = structuredClone(form.getValues());
        await save(values, editOf(values));
        base.current = { ...base.current, values: sent };
      });
      if (!isRefusal(failure, "changed_meanwhile") || tries === MOST_TRIES) return;
      form.forgetFailure();
      mayTry = adopt(failure.refusal.details?.current as Saved);
    }
  };

  function clashOf(name: string, { before, theirs }: (typeof clashes)[string]): Clash {
    const shown = (fields[name] ?? name) as Shown<unknown>;
    return {
      label: typeof shown === "string" ? shown : shown.label,
      theirs: typeof shown === "string" ? theirs : shown.show(theirs),
      choose(side) {
        setField(name, merge(before, form.getValues()[name], theirs, side));
        setClashes(Object.fromEntries(Object.entries(clashes).filter(([other]) => other !== name)));
      },
    };
  }

  const [first] = Object.entries(clashes);
  return { ...form, submit, clash: first && clashOf(...first) };
}
