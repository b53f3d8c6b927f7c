import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../../../dev/harness/prerequisites';
import { scaleText } from './text-scale';

export const PHONE_SIZES = {
  standard: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

const LARGE_TEXT_SCALE = 2;

export interface ScreenshotOptions {
  sizes?: (keyof typeof PHONE_SIZES)[];
  colorSchemes?: ('light' | 'dark')[];
}

/**
 * Writes `screenshots/NAME[-SIZE]-SCHEME.png`, by default at the current size in light and dark,
 * and `screenshots/NAME-large-text.png` at the current size with 200% text.
 */
export async function captureScreenshots(
  page: Page,
  name: string,
  { sizes, colorSchemes = ['light', 'dark'] }: ScreenshotOptions = {},
): Promise<void> {
  const originalSize = page.viewportSize() ?? PHONE_SIZES.standard;
  for (const size of sizes ?? [undefined]) {
    await page.setViewportSize(size ? PHONE_SIZES[size] : originalSize);
    const suffix = size && size !== 'standard' ? `-${size}` : '';
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await captureWhenStill(page, `${name}${suffix}-${colorScheme}.png`);
    }
  }
  await page.setViewportSize(originalSize);
  await page.emulateMedia({ colorScheme: 'light' });
  const restoreText = await scaleText(page, LARGE_TEXT_SCALE);
  await captureWhenStill(page, `${name}-large-text.png`);
  await restoreText();
}

const MAX_CAPTURE_COUNT = 5;

/** Captures until two pictures match, so that a transition isn't caught halfway. */
async function captureWhenStill(page: Page, fileName: string): Promise<void> {
  const options = {
    path: path.join(REPOSITORY_DIRECTORY, 'screenshots', fileName),
    animations: 'disabled',
  } as const;
  let previous = await page.screenshot(options);
  for (let count = 1; count < MAX_CAPTURE_COUNT; count++) {
    const current = await page.screenshot(options);
    if (current.equals(previous)) {
      return;
    }
    previous = current;
  }
}
