import { MOTTO_LIMITS } from "@yearbook/common/limits/mottos";
import { startTransition, useEffect, useState } from "react";
import { useMottosText } from "../../translations/mottos";
import { SearchBox } from "../inputs/SearchBox";

// A list's layout cannot be interrupted, so it waits two frames for the letter to be drawn.
const LIST_WAITS_MS = 35;

/** Keeps the typed text to itself, so that a letter shows before the list has been drawn again. */
export function QueryBox({ onQuery }: { onQuery: (query: string) => void }) {
  const t = useMottosText();
  const [typed, setTyped] = useState("");
  useEffect(() => {
    const query = typed.slice(0, MOTTO_LIMITS.queryLength);
    const timer = setTimeout(() => startTransition(() => onQuery(query)), LIST_WAITS_MS);
    return () => clearTimeout(timer);
  }, [typed, onQuery]);
  return <SearchBox label={t("search")} value={typed} onChange={setTyped} />;
}
