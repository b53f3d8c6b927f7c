import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeHub } from '../../../test/fake-hub';
import { renderApp } from '../../../test/render-app';

async function openSheet(platformName) {
  const { services } = await renderApp({ hub: createFakeHub() });
  fireEvent.press(screen.getByRole('button', { name: 'Show me how' }));
  fireEvent.press(await screen.findByRole('radio', { name: platformName }));
  return services;
}

test("the permission step names the chosen platform's permissions", async () => {
  await openSheet('Linux');
  expect(screen.getByText(/allow remote interaction/)).toBeOnTheScreen();
  expect(screen.queryByText(/Screen Recording/)).toBeNull();
});

test("the last step copies the chosen platform's start-at-login command", async () => {
  const { clipboard } = await openSheet('Windows');
  fireEvent.press(screen.getByRole('button', { name: 'Copy command 5' }));
  expect(await clipboard.getText()).toContain('Register-ScheduledTask');
});
