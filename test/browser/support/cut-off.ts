import type { Page } from "@playwright/test";

/** A phone's large-text setting, which a browser lacks: every text grows, and nothing else does. */
export function enlargeText(page: Page, scale: number): Promise<void> {
  return page.evaluate((scale) => {
    const texts = document.querySelectorAll<HTMLElement>("[dir=auto]:not([data-enlarged])");
    for (const text of texts) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
      if (fontFamily.includes("material-community")) continue;
      // The tab bar's labels have a maxFontSizeMultiplier, which only a phone applies.
      const factor = text.closest("[data-testid=tab-bar]") ? 1.15 : scale;
      text.dataset.enlarged = "";
      text.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }, scale);
}

/** The texts on screen that are shortened, or that stick out sideways from what holds them. */
export function cutOffTexts(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>("div[dir=auto], h1")]
      .filter(
        (text) =>
          text.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
          !text.closest("[aria-hidden=true]"),
      )
      .filter((text) => {
        const letters = document.createRange();
        letters.selectNodeContents(text);
        const { left, right } = letters.getBoundingClientRect();
        const holder = (
          text.parentElement?.closest("button, [role]") ?? document.body
        ).getBoundingClientRect();
        const shortened =
          getComputedStyle(text).overflow !== "visible" &&
          (text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 4);
        return (
          shortened ||
          left < Math.max(0, holder.left) - 1 ||
          right > Math.min(innerWidth, holder.right) + 1
        );
      })
      .map((text) => text.innerText)
      .filter(Boolean),
  );
}

/** The words that are too wide for their line and go on in the next. An address or a link may. */
export function splitWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const split: string[] = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      if (text.parentElement?.closest("[aria-hidden=true]")) continue;
      const words = (text.textContent ?? "").matchAll(/(?<!\S)\p{L}+\p{P}?(?!\S)/gu);
      for (const { 0: word, index } of words) {
        const letters = document.createRange();
        letters.setStart(text, index);
        letters.setEnd(text, index + word.length);
        if (letters.getClientRects().length > 1) split.push(word);
      }
    }
    return split;
  });
}
