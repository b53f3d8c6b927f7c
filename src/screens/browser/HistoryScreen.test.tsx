import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeHub } from '../../../test/fake-hub';
import { press } from '../../../test/press';
import { renderApp } from '../../../test/render-app';
import { HubError } from '../../api/hub-error';

async function renderHistory() {
  const hub = createFakeHub();
  const visitedAt = new Date().toISOString();
  for (const title of ['News', 'Weather']) {
    hub.browser.addVisit({
      url: `https://example.com/${title}`,
      title,
      visitedAt,
    });
  }
  await renderApp({ hub, route: { name: 'History' } });
  await screen.findByRole('link', { name: /^News,/ });
  return hub;
}

function listTitles() {
  return screen
    .queryAllByRole('button', { name: /^Delete / })
    .map(button => button.props.accessibilityLabel.replace('Delete ', ''));
}

function refuseRequest() {
  return Promise.reject(new HubError('limit_exceeded', 'Try later'));
}

test('a search lists only the matching pages', async () => {
  await renderHistory();
  fireEvent.changeText(screen.getByLabelText('Search history'), 'weath');
  await waitFor(() => expect(listTitles()).toEqual(['Weather']));
});

test('a deleted page does not wait for the list to be fetched again', async () => {
  const hub = await renderHistory();
  hub.addRoute('GET /history', refuseRequest);
  await press('Delete News');
  await waitFor(() => expect(listTitles()).toEqual(['Weather']));
});

test('a refused delete keeps the page and shows the reason', async () => {
  const hub = await renderHistory();
  hub.addRoute('DELETE /history/:itemId', refuseRequest);
  await press('Delete News');
  expect(await screen.findByText('Try later')).toBeOnTheScreen();
  expect(listTitles()).toEqual(['Weather', 'News']);
});

test('Clear all leaves the empty state', async () => {
  await renderHistory();
  await press('Clear all');
  await press('Clear history');
  expect(await screen.findByText('No history')).toBeOnTheScreen();
});
