import { createContext, useContext, useEffect, useId, useMemo, useState } from "react";

/** For each sheet or loaded record around a field: the ids of the changed fields within it. */
export const UnsavedFields = createContext<Set<string>[]>([]);

/** For what could take fields away. Give `watchers` to `UnsavedFields` around them. */
export function useUnsavedWithin() {
  const around = useContext(UnsavedFields);
  const [unsaved] = useState(() => new Set<string>());
  const watchers = useMemo(() => [...around, unsaved], [around, unsaved]);
  return { hasUnsaved: () => unsaved.size > 0, watchers };
}

export function useReportUnsaved(isUnsaved: boolean) {
  const watchers = useContext(UnsavedFields);
  const id = useId();
  useEffect(() => {
    if (!isUnsaved) return;
    watchers.forEach((fields) => fields.add(id));
    return () => watchers.forEach((fields) => fields.delete(id));
  }, [watchers, id, isUnsaved]);
}
