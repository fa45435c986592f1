/** For `useApiPages` on a list that is paged with `before` and `next`. */
export const olderPage = ({ next }: { next: string | null }) => (next ? { before: next } : null);
