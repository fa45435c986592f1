import { createContext, useContext, useEffect, useId } from "react";

/** The ids of the changed fields in the sheet around. */
export const UnsavedInSheet = createContext<Set<string> | null>(null);

export function useUnsavedInSheet(isUnsaved: boolean) {
  const fields = useContext(UnsavedInSheet);
  const id = useId();
  useEffect(() => {
    if (!isUnsaved) return;
    fields?.add(id);
    return () => void fields?.delete(id);
  }, [fields, id, isUnsaved]);
}
