import type { BrowserContextOptions, Page } from "@playwright/test";

const { SHOTS_WIDTH = "390", SHOTS_HEIGHT = "844", SHOTS_LANGUAGE, SHOTS_TEXT } = process.env;

export const LOOK: BrowserContextOptions = {
  viewport: { width: Number(SHOTS_WIDTH), height: Number(SHOTS_HEIGHT) },
  locale: SHOTS_LANGUAGE === "de" ? "de-DE" : "en-GB",
};

/** As a phone's setting does, this enlarges the text and leaves the boxes and gaps alone. */
export async function enlargeText(page: Page) {
  if (!SHOTS_TEXT) return;
  await page.evaluate((factor) => {
    const texts = [...document.querySelectorAll<HTMLElement>("[dir=auto], input, textarea")];
    const sizes = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    texts.forEach((text, at) => {
      text.style.fontSize = `${sizes[at]!.fontSize * factor}px`;
      text.style.lineHeight = `${sizes[at]!.lineHeight * factor}px`;
    });
  }, Number(SHOTS_TEXT));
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
