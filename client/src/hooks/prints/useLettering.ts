import { keepPreviousData, useQuery } from "@tanstack/react-query";
import * as api from "@yearbook/common/endpoints/prints";
import { IDEA_LIMITS } from "@yearbook/common/limits/ideas";
import type { Lettering } from "@yearbook/common/schemas/prints";
import { useDebounce } from "use-debounce";
import { call } from "../../services/api/http";
import { useCurrentClass } from "../account/useSession";
import { useApiMutation } from "../api/useApiMutation";
import { useApiQuery } from "../api/useApiQuery";
import { drawingQuery } from "./useDrawings";

export const TYPING_PAUSE_MS = 350;

/** The class's style, for its motto's poster and for new prints. */
export const useLettering = () => useApiQuery(api.getLettering, {});

export const useSetLettering = () =>
  useApiMutation(api.setLettering, {
    optimistic: (cache, { body }) =>
      cache.update(api.getLettering, (lettering) => ({ ...lettering, ...body })),
  });

/** A style or accent that is left out is the class's. */
export interface Words extends Partial<Lettering> {
  text: string;
  subline?: string;
}

/** Words lettered with the class's year. While they are typed, the last lettering stays. */
export function useLettered(words: Words) {
  const usual = useLettering();
  const { year } = useCurrentClass();
  const { style = usual.data?.style, accent = usual.data?.accent } = words;
  const [text] = useDebounce(words.text.trim().slice(0, IDEA_LIMITS.textLength), TYPING_PAUSE_MS);
  const [subline] = useDebounce(
    words.subline?.trim().slice(0, IDEA_LIMITS.sublineLength) ?? "",
    TYPING_PAUSE_MS,
  );
  const query = { text, subline, style, accent };
  const { data, error } = useQuery({
    ...drawingQuery(api.letterWords, { ...query, year }, (signal) =>
      call(api.letterWords, { query, signal }),
    ),
    enabled: !!text && !!usual.data,
    placeholderData: keepPreviousData,
  });
  return {
    artwork: text ? data?.artwork : null,
    error: error ?? (usual.data ? null : usual.error),
  };
}
