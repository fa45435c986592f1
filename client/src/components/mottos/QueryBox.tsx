import { MOTTO_LIMITS } from "@yearbook/common/limits/mottos";
import { startTransition, useState } from "react";
import { useMottosText } from "../../translations/mottos";
import { SearchBox } from "../inputs/SearchBox";

/** Keeps the typed text to itself, so that a letter shows before the list has been drawn again. */
export function QueryBox({ onQuery }: { onQuery: (query: string) => void }) {
  const t = useMottosText();
  const [typed, setTyped] = useState("");
  function type(text: string) {
    setTyped(text);
    startTransition(() => onQuery(text.slice(0, MOTTO_LIMITS.queryLength)));
  }
  return <SearchBox label={t("search")} value={typed} onChange={type} />;
}
