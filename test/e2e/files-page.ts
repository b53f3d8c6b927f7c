import type { Locator, Page } from '@playwright/test';

import { getPythonExecutable } from '../../dev/harness/prerequisites';
import { runCommand } from '../../dev/harness/process';

/** Writes a clip of a moving dot, with OpenCV's bundled encoder. */
const VIDEO_SCRIPT = `
import sys, cv2, numpy
writer = cv2.VideoWriter(sys.argv[1], cv2.VideoWriter.fourcc(*"VP80"), 5, (320, 180))
for index in range(int(sys.argv[2]) * 5):
    corners = numpy.array([[[140, 65, 40], [175, 80, 125]], [[175, 80, 125], [105, 135, 225]]], numpy.uint8)
    frame = cv2.resize(corners, (320, 180), interpolation=cv2.INTER_CUBIC)
    writer.write(cv2.circle(frame, (60 + index * 2 % 200, 90), 24, (255, 255, 255), -1, cv2.LINE_AA))
writer.release()
`;

export async function writeVideo(path: string, seconds: number): Promise<void> {
  await runCommand(getPythonExecutable('python'), [
    '-c',
    VIDEO_SCRIPT,
    path,
    String(seconds),
  ]);
}

/** Renders `html` in a page of its own, and returns it as a PNG and as a PDF. */
export async function renderDocument(
  phone: Page,
  html: string,
): Promise<{ png: Buffer; pdf: Buffer }> {
  const page = await phone.context().newPage();
  await page.setViewportSize({ width: 800, height: 560 });
  await page.setContent(
    `<meta name="viewport" content="width=device-width">${html}`,
  );
  const rendering = { png: await page.screenshot(), pdf: await page.pdf() };
  await page.close();
  return rendering;
}

/** Finds the row whose title is `name`. Its label goes on with the size and the date. */
export function getRow(page: Page, name: string): Locator {
  const title = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return page.getByRole('button', { name: new RegExp(`^${title}(,|$)`) });
}

/** Goes from Devices to the computer's roots, and on through the rows `names`. */
export async function openFiles(
  page: Page,
  computerName: string,
  ...names: string[]
): Promise<void> {
  await page.getByRole('button', { name: `Files on ${computerName}` }).click();
  for (const name of names) {
    await getRow(page, name).click();
  }
}

export async function chooseFileAction(
  page: Page,
  name: string,
  action: string,
): Promise<void> {
  await page.getByRole('button', { name: `Options for ${name}` }).click();
  await getRow(page, action).click();
}

export async function chooseDirectoryAction(
  page: Page,
  action: string,
): Promise<void> {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

export async function sendFile(
  page: Page,
  name: string,
  buffer: Buffer,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await chooseDirectoryAction(page, 'Send a file here');
  await (
    await chooser
  ).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

export async function goBack(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}
