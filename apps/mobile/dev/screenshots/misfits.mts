import type { Page } from 'playwright-core';

/** Runs in the page: what lacked room, of the text on top. */
function findMisfits(): string[] {
  const misfits = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const sideScrollers = [...document.querySelectorAll('div')].filter(
    (box) => getComputedStyle(box).overflowX === 'auto',
  );

  while (texts.nextNode()) {
    const text = texts.currentNode;
    const box = text.parentElement;
    range.selectNode(text);
    const lines = [...range.getClientRects()];
    const isOnTop = lines.some(({ left, right, top, height }) =>
      [left + 1, (left + right) / 2, right - 1].some(
        (x) => document.elementFromPoint(x, top + height / 2) === box,
      ),
    );
    if (!isOnTop) continue;

    const hidesALine = box.scrollHeight > box.clientHeight + lines[0].height / 2;
    const overflows = hidesALine || box.scrollWidth > box.clientWidth;
    if (overflows && getComputedStyle(box).overflowX !== 'visible')
      misfits.push(`cuts off "${text.textContent}"`);
    else if (
      lines.some((line) => line.left < 0 || line.right > innerWidth) &&
      !sideScrollers.some((scroller) => scroller.contains(box))
    )
      misfits.push(`runs off the screen "${text.textContent}"`);

    for (const { 0: word, index } of text.textContent.matchAll(/[^\s/–-]{2,}/g)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const [first, ...rest] = range.getClientRects();
      if (rest.some((piece) => piece.top > first.top + first.height / 2))
        misfits.push(`breaks "${word}"`);
    }
  }
  return misfits;
}

/** Runs in the page: the placeholders on top that are longer than their box. */
function findLongPlaceholders(): string[] {
  const ruler = document.createElement('canvas').getContext('2d');
  return [...document.querySelectorAll('input:placeholder-shown')]
    .filter((input) => {
      const { left, top, width, height } = input.getBoundingClientRect();
      ruler.font = getComputedStyle(input).font;
      const isOnTop = document.elementFromPoint(left + 1, top + height / 2) === input;
      return isOnTop && ruler.measureText(input.placeholder).width > width;
    })
    .map((input) => `cuts off "${input.placeholder}"`);
}

/** Names the words split over two lines, and the texts that are cut off or run off the screen. */
export async function misfitsOn(page: Page): Promise<string[]> {
  const inTexts = await page.evaluate(findMisfits);
  const inPlaceholders = await page.evaluate(findLongPlaceholders);
  return [...new Set([...inTexts, ...inPlaceholders])];
}
