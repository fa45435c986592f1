const unsorted = new Set<Element>();

const indexOf = (cell: Element) => Number(cell.getAttribute("data-index"));

/** Moves no cell that is in place, and never the one with the focus, which would lose it. */
function sortCells(list: Element) {
  const cells = [...list.children].sort((a, b) => indexOf(a) - indexOf(b));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused < 0 ? cells.length >> 1 : focused;
  const precedes = (one: Element, other: Element) =>
    one.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING;
  for (let at = fixed - 1; at >= 0; at--) {
    if (!precedes(cells[at]!, cells[at + 1]!)) cells[at + 1]!.before(cells[at]!);
  }
  for (let at = fixed + 1; at < cells.length; at++) {
    if (!precedes(cells[at - 1]!, cells[at]!)) cells[at - 1]!.after(cells[at]!);
  }
}

/**
 * FlashList moves a cell on screen but not in the page, whose order the Tab key and screen readers
 * follow. This mends that order, once for all the cells of a render.
 */
export function keepInOrder({ parentElement: list }: Element) {
  if (!list || unsorted.has(list)) return;
  unsorted.add(list);
  queueMicrotask(() => {
    unsorted.delete(list);
    sortCells(list);
  });
}
