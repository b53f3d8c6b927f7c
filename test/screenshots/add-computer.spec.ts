import { captureScreenshots, test } from '../e2e/support';

test('add a computer', async ({ phone }) => {
  await phone.getByRole('button', { name: 'Show me how' }).click();
  for (const platform of ['macOS', 'Windows', 'Linux']) {
    const name = `add-computer/${platform.toLowerCase()}`;
    await phone.getByRole('radio', { name: platform }).click();
    await captureScreenshots(phone, name);
    await phone
      .getByRole('button', { name: 'Copy command 5' })
      .scrollIntoViewIfNeeded();
    await captureScreenshots(phone, `${name}-start-at-login`, {
      sizes: ['standard', 'small'],
    });
  }
});
