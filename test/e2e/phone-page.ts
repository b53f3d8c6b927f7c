import { expect, type Page } from '@playwright/test';

import type { Computer } from '../../dev/harness/computer';
import { getPythonExecutable } from '../../dev/harness/prerequisites';
import { getButton } from './support/browser';

/** Writes a file to the phone's storage, as its system file browser would. */
export async function writePhoneFile(
  phone: Page,
  path: string,
  content: string,
): Promise<void> {
  await phone.evaluate(
    file => window.preview.directories.writeFile(file.path, file.content),
    { path, content },
  );
}

/** Taps `buttonName`, and chooses `path` in the picker that opens. */
export async function pickDirectory(
  phone: Page,
  path: string,
  buttonName: string | RegExp = 'Add folder',
): Promise<void> {
  phone.once('dialog', dialog => dialog.accept(path));
  await getButton(phone, buttonName).click();
  const name = path.split('/').pop();
  await expect(getButton(phone, new RegExp(`^${name}, Added`))).toBeVisible();
}

export async function revokeGrant(phone: Page, path: string): Promise<void> {
  await phone.evaluate(
    value => window.preview.directories.grantedPaths.delete(value),
    path,
  );
}

/** Taps Start on Share This Phone, and answers the system's consent dialog. */
export async function answerConsent(
  phone: Page,
  isAllowed: boolean,
): Promise<void> {
  phone.once('dialog', dialog =>
    isAllowed ? dialog.accept() : dialog.dismiss(),
  );
  await getButton(phone, 'Start').click();
}

/** Goes from Devices to a live share. */
export async function startSharing(phone: Page): Promise<void> {
  await getButton(phone, /^Share this phone/).click();
  await answerConsent(phone, true);
  await expect(phone.getByText('You’re sharing')).toBeVisible();
}

const COUNT_RED_SCRIPT = `
import mss, numpy
screen = mss.MSS()
pixels = numpy.asarray(screen.grab(screen.monitors[0]))[..., :3].astype(int)
print((abs(pixels - (0x20, 0x2D, 0xD9)).max(axis=2) < 16).sum())
`;

/** Counts the pixels on the computer's display that have the sharing banner's colour. */
export async function countBannerPixels({
  display,
}: Computer): Promise<number> {
  return Number(
    await display.runProgram(getPythonExecutable('python'), [
      '-c',
      COUNT_RED_SCRIPT,
    ]),
  );
}
