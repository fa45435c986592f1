/** Cuts rows that were read with a limit of `size + 1` down to a page. */
export function asPage<Row>(rows: Row[], size: number, cursorOf: (row: Row) => string) {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), next: last ? cursorOf(last) : null };
}
