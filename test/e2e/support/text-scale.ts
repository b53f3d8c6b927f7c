import type { Page } from '@playwright/test';

/** The part of React's tree node that holds a component's props. */
interface Fiber {
  return: Fiber | null;
  memoizedProps: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  } | null;
}

/** Resolves once the components that read `fontScale` have rendered again. */
function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(async value => {
    window.preview.setFontScale(value);
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, fontScale);
}

/**
 * Enlarges the text that is on the page, as a phone's text size setting does, and returns the
 * function that restores it. react-native-web ignores `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from React's tree.
 */
export async function scaleText(
  page: Page,
  fontScale: number,
): Promise<() => Promise<void>> {
  await setFontScale(page, fontScale);
  const styleSheet = await page.evaluateHandle(scale => {
    const textElements = document.querySelectorAll(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    );
    const rules = [...textElements].map((element, index) => {
      let factor = scale;
      const fiberEntry = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      );
      let fiber: Fiber | null = fiberEntry?.[1] ?? null;
      for (; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        const limit =
          props?.allowFontScaling === false ? 1 : props?.maxFontSizeMultiplier;
        factor = Math.min(factor, limit ?? scale);
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.setAttribute('data-text-index', String(index));
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: calc(${lineHeight} * ${factor}) !important;
      }`;
    });
    const style = document.createElement('style');
    style.textContent = rules.join('\n');
    return document.head.appendChild(style);
  }, fontScale);
  return async () => {
    await styleSheet.evaluate(style => style.remove());
    await setFontScale(page, 1);
  };
}
