import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const MIN_FONT_SIZE = 12;
/** At 200% text, a longer word is wider than a row. */
const MAX_UNBROKEN_WORD_LENGTH = 12;
/** Omits switches, which a phone draws at its platform's size. */
const CONTROL_SELECTOR = [
  'a[href], button, input:not([role=switch]), select, summary, textarea',
  '[role=button], [role=checkbox], [role=link], [role=radio], [role=tab]',
].join();

/** Describes a problem that fails the run. */
export type Finding = string;

export async function auditAccessibility(page: Page): Promise<Finding[]> {
  // Legacy mode skips the extra page that axe needs only for cross-origin frames.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, help, nodes }) => `axe ${id}: ${help}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '')}`,
    );
}

/** Runs in the page, and measures each visible text and control. */
function measureElements(controlSelector: string) {
  function isInHorizontalScrollView({ parentElement }: Element): boolean {
    if (!parentElement) return false;
    return getComputedStyle(parentElement).overflowX === 'auto' || isInHorizontalScrollView(parentElement);
  }

  const hasText = (element: Element) =>
    [...element.childNodes].some((node) => node instanceof Text && node.data.trim());

  return [...document.body.querySelectorAll('*')]
    .filter((element) => hasText(element) || element.matches(controlSelector))
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    .filter((element) => !element.closest('[aria-hidden=true]') && element.getBoundingClientRect().width > 1)
    .map((element) => {
      const { left, right, width, height } = element.getBoundingClientRect();
      const { fontSize, overflowX } = getComputedStyle(element);
      const exceedsWindow = (left < -1 || right > innerWidth + 1) && !isInHorizontalScrollView(element);
      const exceedsOwnBox = hasText(element) && overflowX === 'visible' && element.scrollWidth > width + 2;
      const exceedsParent =
        hasText(element) && right > element.parentElement!.getBoundingClientRect().right + 2;
      return {
        label: (element.ariaLabel ?? element.textContent).trim().slice(0, 40),
        isOverflowing: exceedsWindow || exceedsParent || exceedsOwnBox,
        targetSize: element.matches(controlSelector) ? Math.round(Math.min(width, height)) : Infinity,
        fontSize: hasText(element) ? parseFloat(fontSize) : Infinity,
      };
    });
}

/** Runs in the page. Returns the first word of up to `maxLength` letters that is broken across lines. */
function findSplitWord(maxLength: number): string | undefined {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node.parentElement!.closest('[aria-hidden=true]')) continue;
    for (const { 0: word, index } of node.textContent!.matchAll(/[\p{L}\d@.]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
      if (word.length <= maxLength && lineTops.size > 1) return word;
    }
  }
  return undefined;
}

/** Reports the first element that has each kind of problem. */
export async function auditLayout(page: Page): Promise<Finding[]> {
  const elements = await page.evaluate(measureElements, CONTROL_SELECTOR);
  const overflowing = elements.find(({ isOverflowing }) => isOverflowing);
  const smallTarget = elements.find(({ targetSize }) => targetSize < MIN_TARGET_SIZE);
  const smallText = elements.find(({ fontSize }) => fontSize < MIN_FONT_SIZE);
  const splitWord = await page.evaluate(findSplitWord, MAX_UNBROKEN_WORD_LENGTH);

  const findings: Finding[] = [];
  if (overflowing) findings.push(`horizontal overflow: "${overflowing.label}"`);
  if (smallTarget) findings.push(`targetSize=${smallTarget.targetSize}: "${smallTarget.label}"`);
  if (smallText) findings.push(`fontSize=${smallText.fontSize}: "${smallText.label}"`);
  if (splitWord) findings.push(`split word: "${splitWord}"`);
  return findings;
}
