import { HubError } from '../api/hub-error';
import { getErrorMessage } from './error-message';

test('translates a known code', () => {
  expect(getErrorMessage(new HubError('device_offline', 'timeout'))).toBe(
    'Device went offline',
  );
});

test("uses the sender's message for a code that the app does not know", () => {
  expect(
    getErrorMessage({ code: 'added_later', message: 'Try tomorrow' }),
  ).toBe('Try tomorrow');
});

test('hides the message of a programming error', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Try again.',
  );
});
