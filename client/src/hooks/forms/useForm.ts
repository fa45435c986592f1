import { toNestErrors } from "@hookform/resolvers";
import { useRef, useState } from "react";
import {
  useForm as useHookForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver,
} from "react-hook-form";
import type { z } from "zod";
import { issueText } from "../../translations/issueText";
import { useKitText } from "../../translations/kit";
import { isOffline, useErrorText } from "../api/useErrorText";
import { useOnReconnect } from "../api/useIsOnline";
import { useLeaveGuard } from "./useLeaveGuard";

export interface FormOptions {
  /** False lets people leave without a question, for forms that lose nothing of worth. */
  guard?: boolean;
  /** A better sentence for a failed check than the general one. */
  explain?: (issue: z.core.$ZodIssue) => string | undefined;
}

/**
 * react-hook-form over a zod schema. `submit(save)` makes the button's handler: it checks the
 * fields, runs `save` once, and on failure keeps the input and puts the reason into `errorText`.
 */
export function useForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  { guard = true, explain }: FormOptions = {},
) {
  const t = useKitText();
  const describe = useErrorText();
  const [failure, setFailure] = useState<unknown>();
  const isSaving = useRef(false);

  const resolver: Resolver<Input, unknown, Output> = (values, _context, options) => {
    const result = schema.safeParse(values, { reportInput: true });
    if (result.success) return { values: result.data, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      const message = explain?.(issue) ?? issueText(issue, t);
      errors[issue.path.join(".") || "form"] ??= { type: issue.code, message };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };

  const form = useHookForm<Input, unknown, Output>({ resolver, defaultValues });
  const { isDirty, isSubmitting, errors } = form.formState;
  useLeaveGuard(() => guard && isDirty && !isSaving.current);

  /** Resolves to the failure, if there was one. */
  async function attempt(save: (values: Output) => unknown) {
    if (isSaving.current) return;
    isSaving.current = true;
    setFailure(undefined);
    try {
      await form.handleSubmit(async (values) => {
        await save(values);
        // What is in the fields now counts as saved.
        form.reset(form.getValues(), { keepValues: true });
      })();
    } catch (error) {
      setFailure(error);
      return error;
    } finally {
      isSaving.current = false;
    }
  }

  const submit = (save: (values: Output) => unknown) => async () => void (await attempt(save));
  const forgetFailure = () => setFailure(undefined);
  useOnReconnect(() => isOffline(failure) && forgetFailure());

  const wholeFormError = (errors as Record<string, FieldError | undefined>).form?.message;
  const errorText = failure === undefined ? wholeFormError : describe(failure);
  return { ...form, submit, attempt, forgetFailure, isSubmitting, failure, errorText };
}
