import type { PickedTextFile } from '../../../src/services/browser';

export async function pickTextFile(
  maxByteCount: number,
): Promise<PickedTextFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (file === undefined) {
    return null;
  }
  return file.size > maxByteCount
    ? { isTooLarge: true }
    : { isTooLarge: false, text: await file.text() };
}
