import {
  answerConsent,
  pickDirectory,
  revokeGrant,
  startSharing,
  writePhoneFile,
} from '../e2e/phone-page';
import {
  captureScreenshots,
  expect,
  openDevice,
  setForeground,
  test,
} from '../e2e/support';
import { getButton } from '../e2e/support/browser';
import { ViewerPage } from '../screen-viewer/viewer-page';

const LONG_PATH =
  '/storage/Scanned receipts and invoices for the 2026 tax return';

test('shared folders', async ({ phone }) => {
  await writePhoneFile(phone, '/app/Boarding pass.pdf', 'x'.repeat(84_000));
  await writePhoneFile(phone, '/app/Trips/Lisbon.txt', 'Tram 28');
  await getButton(phone, /^Shared folders/).click();
  await captureScreenshots(phone, 'this-phone/folders-first');
  for (const path of ['/storage/Camera', '/storage/Voice memos', LONG_PATH]) {
    await pickDirectory(phone, path);
  }
  await revokeGrant(phone, '/storage/Voice memos');
  await getButton(phone, /^Voice memos/).click();
  await expect(getButton(phone, 'Show shared folders')).toBeVisible();
  await captureScreenshots(phone, 'this-phone/folder-lost');
  await getButton(phone, 'Show shared folders').click();
  await captureScreenshots(phone, 'this-phone/folders', {
    sizes: ['standard', 'small'],
  });
  await getButton(phone, 'Remove Camera').click();
  await captureScreenshots(phone, 'this-phone/folder-remove');
  await getButton(phone, 'Cancel').click();
  await getButton(phone, /^App folder/).click();
  await expect(getButton(phone, /^Trips/)).toBeVisible();
  await captureScreenshots(phone, 'this-phone/app-folder');
});

test('share ended by a picker', async ({ phone }) => {
  await startSharing(phone);
  await getButton(phone, 'Back').click();
  await getButton(phone, /^Shared folders/).click();
  // Android reports the background while a picker is open.
  await phone.evaluate(() => {
    window.preview.directories.pickPath = () => {
      window.preview.setForeground(false);
      return null;
    };
  });
  await getButton(phone, 'Add folder').click();
  await expect(getButton(phone, 'Stop sharing')).toBeHidden();
  await setForeground(phone, true);
  await expect(phone.getByText(/^Sharing ended when/)).toBeVisible();
  await captureScreenshots(phone, 'this-phone/share-ended-by-picker');
});

test('share', async ({ phone, account, openPhone, context }) => {
  const { id } = await account.waitForDevice(device => device.online);
  await account.request('PATCH', `/devices/${id}`, { name: 'Pixel' });
  await getButton(phone, /^Share this phone/).click();
  await captureScreenshots(phone, 'this-phone/share-idle', {
    sizes: ['standard', 'small'],
  });
  await answerConsent(phone, false);
  await captureScreenshots(phone, 'this-phone/share-refused');
  await answerConsent(phone, true);
  await captureScreenshots(phone, 'this-phone/share-waiting');

  const otherPhone = await openPhone();
  const viewer = await ViewerPage.attach(otherPhone);
  await openDevice(otherPhone, 'Pixel');
  await captureScreenshots(otherPhone, 'this-phone/device-detail');
  await viewer.press(/^Screen, /);
  await viewer.waitUntilLive();
  await captureScreenshots(otherPhone, 'this-phone/viewer', {
    colorSchemes: ['dark'],
  });
  await captureScreenshots(phone, 'this-phone/share-live', {
    sizes: ['standard', 'small', 'landscape'],
  });
  await getButton(phone, 'Back').click();
  await captureScreenshots(phone, 'this-phone/share-banner');

  await getButton(phone, /^Share this phone/).click();
  await setForeground(phone, false);
  await setForeground(phone, true);
  await captureScreenshots(phone, 'this-phone/share-ended');
  await context.setOffline(true);
  await captureScreenshots(phone, 'this-phone/share-offline');
});
