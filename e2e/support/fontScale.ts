import type { Page } from '@playwright/test';

/**
 * Scales text from the next launch on, as a phone's font size setting does. React Native Web drops
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from each element's React props.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript((fontScale) => {
    interface Fiber {
      return: Fiber | null;
      memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
    }

    function getMultiplier(element: HTMLElement): number {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      let fiber = Reflect.get(element, fiberKey ?? '') as Fiber | null;
      for (; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      }
      return fontScale;
    }

    /** React rewrites an inline style when its value changes, so each value is scaled anew. */
    function scaleText(element: HTMLElement): void {
      for (const property of ['fontSize', 'lineHeight'] as const) {
        if (element.dataset[property] === element.style[property]) continue;
        const size = parseFloat(getComputedStyle(element)[property]);
        element.style[property] = `${size * getMultiplier(element)}px`;
        element.dataset[property] = element.style[property];
      }
    }

    new MutationObserver(() => {
      const selector = '#root :is([dir], [dir] > span, input, textarea)';
      document.querySelectorAll<HTMLElement>(selector).forEach(scaleText);
    }).observe(document, { childList: true, subtree: true, attributeFilter: ['style'] });
  }, fontScale);
}
