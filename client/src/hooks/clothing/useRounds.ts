import { listRounds } from "@yearbook/common/endpoints/rounds";
import { useApiQuery } from "../api/useApiQuery";

/** Newest first. */
export const useRounds = () => useApiQuery(listRounds, {}, { select: ({ items }) => items });
