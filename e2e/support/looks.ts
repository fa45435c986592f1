import type { BrowserContextOptions, Page } from "@playwright/test";

// Unless told otherwise, the tightest case: a small phone, German and large text.
const {
  SHOTS_WIDTH = "320",
  SHOTS_HEIGHT = "844",
  SHOTS_LANGUAGE = "de",
  SHOTS_TEXT = "1.5",
} = process.env;

export const LOOK: BrowserContextOptions = {
  viewport: { width: Number(SHOTS_WIDTH), height: Number(SHOTS_HEIGHT) },
  locale: SHOTS_LANGUAGE === "de" ? "de-DE" : "en-GB",
};

/** Sets the browser's default font size, as its settings page does, for the loads that follow. */
export async function enlargeText(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const standard = Math.round(16 * Number(SHOTS_TEXT));
  await browser.send("Page.setFontSizes", { fontSizes: { standard } });
}

/** The texts and controls that reach past the side of the window, outside a sideways scroller. */
export const overflowing = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (["auto", "scroll"].includes(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));
    return [...document.querySelectorAll("[dir=auto], [role], button, input, textarea, img")]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const isOutside = width > 0 && (left < -1 || right > window.innerWidth + 1);
        const isSeen = element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
        return isOutside && isSeen && !scrollsSideways(element);
      })
      .map((element) => element.textContent?.slice(0, 60) || element.outerHTML.slice(0, 120));
  });

/**
 * The words that are broken across lines other than at a hyphen, or cut off by a box around them.
 * Only texts made of the app's own `words` count: what people write may be of any length.
 */
export const mangled = (page: Page, words: string[]) =>
  page.evaluate((words) => {
    const counted = new Set(words);
    function isCutOff(word: DOMRect, box: Element | null): boolean {
      if (!box) return false;
      const { overflowX, overflowY } = getComputedStyle(box);
      if ([overflowX, overflowY].some((kind) => kind === "auto" || kind === "scroll")) return false;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      const middle = word.top + word.height / 2;
      const isOutside =
        word.left < left - 1 || word.right > right + 1 || middle < top || middle > bottom;
      return (overflowX === "hidden" && isOutside) || isCutOff(word, box.parentElement);
    }

    const faults = new Set<string>();
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { data, parentElement: box } = texts.currentNode as Text;
      if (!box?.checkVisibility({ visibilityProperty: true, opacityProperty: true })) continue;
      const found = [...data.matchAll(/\p{L}+/gu)];
      if (data.includes("@") || found.some(([word]) => !counted.has(word))) continue;
      for (const { 0: word, index } of found) {
        const range = new Range();
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        // After a soft hyphen the range also holds that hyphen, on the line before.
        const pieces = [...range.getClientRects()].slice(data[index - 1] === "\u00ad" ? -1 : 0);
        const where = `"${word}" in "${data.slice(0, 60)}"`;
        if (new Set(pieces.map(({ top }) => top)).size > 1) faults.add(`Broken: ${where}`);
        else if (pieces.some((piece) => isCutOff(piece, box))) faults.add(`Cut off: ${where}`);
      }
    }
    return [...faults];
  }, words);
