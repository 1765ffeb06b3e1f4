// react-native-web has no text size setting: it reports a font scale of 1, and drops the props that limit
// scaling. These functions emulate the setting through the React tree.
import type { Page } from '@playwright/test';

const FONT_SCALE = 2;
/** The first rule scales the public pages, whose sizes are in rem. */
const LARGE_TEXT_CSS = `
html { font-size: ${100 * FONT_SCALE}% }
[data-scaled-text] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

interface ReactHook {
  next?: ReactHook | null;
  memoizedState?: { fontScale?: number } | null;
  queue?: { dispatch?(state: object): void } | null;
}

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  memoizedState: ReactHook | null;
}

/** Runs in the page. */
function applyFontScale({ fontScale, css }: { fontScale: number; css: string }): void {
  function listAncestorFibers(element: Element): ReactFiber[] {
    const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$')) ?? [];
    const fibers = [];
    for (let fiber: ReactFiber | null = hostFiber; fiber; fiber = fiber.return) fibers.push(fiber);
    return fibers;
  }

  function getTextScale(element: Element): number {
    for (const { memoizedProps } of listAncestorFibers(element)) {
      if (memoizedProps?.allowFontScaling === false) return 1;
      if (memoizedProps?.maxFontSizeMultiplier)
        return Math.min(fontScale, memoizedProps.maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function updateWindowDimensions(fiber: ReactFiber): void {
    for (let hook = fiber.memoizedState; hook; hook = hook.next ?? null) {
      if (!hook.memoizedState?.fontScale) continue;
      hook.queue?.dispatch?.({ width: innerWidth, height: innerHeight, scale: devicePixelRatio, fontScale });
    }
  }

  const hasText = (element: Element) =>
    element.matches('input, textarea, select') ||
    [...element.childNodes].some((node) => node instanceof Text && node.data.trim());
  const elements = [...document.querySelectorAll<HTMLElement>('#root *')].filter(hasText);

  // Every size is read before any is written, because nested texts inherit theirs.
  const unscaledTexts = elements
    .filter((element) => !element.hasAttribute('data-scaled-text'))
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: getTextScale(element) };
    })
    .filter(({ scale }) => scale > 1);
  for (const { element, fontSize, lineHeight, scale } of unscaledTexts) {
    const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
    element.style.setProperty('--scaled-font-size', `calc(${fontSize} * ${scale})`);
    element.style.setProperty('--scaled-line-height', scaledLineHeight);
    element.toggleAttribute('data-scaled-text', true);
  }
  new Set(elements.flatMap(listAncestorFibers)).forEach(updateWindowDimensions);

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(css);
  document.adoptedStyleSheets = [styleSheet];
}

/** Emulates a phone's 200% text setting. Call it again after a resize, which resets the font scale. */
export async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(applyFontScale, { fontScale: FONT_SCALE, css: LARGE_TEXT_CSS });
}

/** Restores the text's size. The app's font scale returns to 1 at the next resize. */
export async function restoreText(page: Page): Promise<void> {
  await page.locator('[data-scaled-text]').evaluateAll((elements) => {
    elements.forEach((element) => element.removeAttribute('data-scaled-text'));
    document.adoptedStyleSheets = [];
  });
}
