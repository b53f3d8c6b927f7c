/** Renders the iOS icon and launch image from branding/app-icon.svg. Android uses vectors. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import {
  findChromium,
  REPOSITORY_DIRECTORY,
} from '../dev/harness/prerequisites';

const CATALOG_DIRECTORY = path.join(
  REPOSITORY_DIRECTORY,
  'ios/Reachdeck/Images.xcassets',
);
const IMAGES = [
  // The App Store refuses an icon with an alpha channel.
  { file: 'AppIcon.appiconset/icon.png', size: 1024, radius: 0 },
  { file: 'LaunchIcon.imageset/icon@3x.png', size: 288, radius: 72 },
];

async function renderIcons(): Promise<void> {
  const svg = readFileSync(
    path.join(REPOSITORY_DIRECTORY, 'branding/app-icon.svg'),
    'utf8',
  );
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const { file, size, radius } of IMAGES) {
      const page = await browser.newPage({
        viewport: { width: size, height: size },
      });
      await page.setContent(
        `<style>body{margin:0}svg{display:block;border-radius:${radius}px}</style>${svg}`,
      );
      await page.screenshot({
        path: path.join(CATALOG_DIRECTORY, file),
        omitBackground: radius > 0,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
