import { answerLimit, answerProblem } from "@yearbook/common/rules/profileAnswers";
import type { Answers, ProfileField } from "@yearbook/common/schemas/profiles";
import { PROFILE_LIMITS } from "@yearbook/common/limits/profiles";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";
import { z } from "zod";
import { useErrorText } from "../../hooks/api/useErrorText";
import { useForm } from "../../hooks/forms/useForm";
import { useLeaveGuard } from "../../hooks/forms/useLeaveGuard";
import type { OwnProfile } from "../../hooks/yearbook/useMyProfile";

const TYPING_PAUSE_MS = 600;

/** The server refuses a longer answer even in a draft, and with it the others. */
const fitsDraft = ([, answer]: [string, string]) =>
  answer.length <= PROFILE_LIMITS.longAnswerLength;

/**
 * A draft saves itself, and only the answers that were changed here. A submitted profile is seen by
 * classmates, so its changes wait for the button.
 */
export function useProfileForm(fields: ProfileField[], profile: OwnProfile) {
  const { answers, isHandedIn } = profile;
  const errorText = useErrorText();
  const schema = z.record(z.string(), z.string()).superRefine((values, context) => {
    for (const field of fields) {
      const problem = answerProblem(field, values[field.key]);
      const params = problem && { text: errorText(problem) };
      if (params) context.addIssue({ code: "custom", path: [field.key], params });
    }
  });
  const initial = Object.fromEntries(fields.map(({ key }) => [key, answers[key] ?? ""]));
  const form = useForm(schema, initial, { guard: false });
  const { setValue, getValues } = form;

  const [unsaved, setUnsaved] = useState<Answers>({});
  const typedHere = useRef(new Set<string>());
  const isUnsaved = Object.keys(unsaved).length > 0;

  // When an organiser deletes the profile, what the form holds becomes a new draft.
  const profileId = profile.query.data?.id;
  const [knownId, setKnownId] = useState(profileId);
  const [wasDeleted, setDeleted] = useState(false);
  if (profileId !== knownId) {
    setKnownId(profileId);
    if (knownId) {
      setDeleted(true);
      setUnsaved(Object.fromEntries(Object.entries(getValues()).filter(([, answer]) => answer)));
    }
  }

  // Answers from another device fill the fields that were not touched on this one.
  useEffect(() => {
    for (const { key } of fields) {
      const answer = answers[key] ?? "";
      const isTouched = typedHere.current.has(key) || key in unsaved;
      if (!isTouched && getValues(key) !== answer) setValue(key, answer);
    }
  }, [fields, answers, unsaved, getValues, setValue]);

  function noteChange(field: ProfileField, answer: string) {
    const { key } = field;
    if (answer.length > answerLimit(field) || form.formState.errors[key]) void form.trigger(key);
    typedHere.current.add(key);
    setUnsaved((before) => ({ ...before, [key]: answer }));
  }

  function save(changes: Answers, status?: "submitted") {
    const isNewer = ([key, answer]: [string, string]) => changes[key] !== answer;
    setUnsaved((now) => Object.fromEntries(Object.entries(now).filter(isNewer)));
    return profile.save(changes, status);
  }

  const saveDraft = useEffectEvent(() => {
    const changes = Object.entries(unsaved).filter(fitsDraft);
    if (!isHandedIn && changes.length > 0) void save(Object.fromEntries(changes));
  });
  useEffect(() => {
    const timer = setTimeout(() => saveDraft(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [unsaved]);
  useEffect(() => {
    const listener = AppState.addEventListener("change", () => saveDraft());
    return () => {
      listener.remove();
      saveDraft();
    };
  }, []);
  const savesItself = isHandedIn ? !isUnsaved : Object.entries(unsaved).every(fitsDraft);
  useLeaveGuard(() => !savesItself);

  function discardRefused() {
    typedHere.current.clear();
    setUnsaved({});
    void profile.discardRefused();
  }

  const submit = form.submit(() => save(unsaved, "submitted"));
  return { form, isUnsaved, savesItself, wasDeleted, noteChange, submit, discardRefused };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
