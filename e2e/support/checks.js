import { expect } from '@playwright/test';
import axe from 'axe-core';

const NARROW_PHONE = { width: 320, height: 640 };
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// Both checks poll, because a fade or a resize needs a moment to come to rest.

/** No WCAG A or AA violation that axe can find. */
export async function expectAccessible(page) {
  await page.evaluate(axe.source);
  const violations = () =>
    page.evaluate(async (runOnly) => {
      const { violations } = await window.axe.run({ runOnly });
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`),
      );
    }, WCAG_AA);
  await expect.poll(violations).toEqual([]);
}

/** Runs in the page: the texts that are cut off by a box that does not scroll that way. */
function findClippedText() {
  const SLACK_PX = 2;
  const AXES = [
    ['overflowX', 'left', 'right'],
    ['overflowY', 'top', 'bottom'],
  ];

  function isClipped(text) {
    const range = document.createRange();
    range.selectNode(text);
    const box = range.getBoundingClientRect();

    return AXES.some(([overflow, from, to]) => {
      for (let parent = text.parentElement; parent; parent = parent.parentElement) {
        const behaviour = getComputedStyle(parent)[overflow];
        if (behaviour === 'auto' || behaviour === 'scroll') return false;
        if (behaviour === 'visible') continue;
        const edge = parent.getBoundingClientRect();
        if (box[from] < edge[from] - SLACK_PX || box[to] > edge[to] + SLACK_PX) return true;
      }
      return false;
    });
  }

  const clipped = [];
  const texts = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    const skipped = text.parentElement.closest('[aria-hidden="true"], svg, [data-pans]');
    const shown = text.parentElement.checkVisibility({ opacityProperty: true });
    if (text.data.trim() && shown && !skipped && isClipped(text)) clipped.push(text.data);
  }
  return clipped;
}

/** No text is cut off. A surface that pans, such as a map, opts out with `dataSet={{pans: ''}}`. */
const expectNothingClipped = (page) =>
  expect.poll(() => page.evaluate(findClippedText)).toEqual([]);

/** Accessible, and nothing clipped at the current size or on the narrowest phone. */
export async function expectSoundLayout(page) {
  const viewport = page.viewportSize();
  await expectAccessible(page);
  await expectNothingClipped(page);
  await page.setViewportSize(NARROW_PHONE);
  await expectNothingClipped(page);
  await page.setViewportSize(viewport);
}
