import { getSetupCommands } from './setup-commands';

test('the login command names the hub and the account', () => {
  expect(
    getSetupCommands('https://example.com/hub', 'me@example.com').login,
  ).toBe(
    'reachdeck login --hub https://example.com/hub --email me@example.com',
  );
});

test('shell syntax in an address stays one literal argument', () => {
  expect(
    getSetupCommands('https://example.com', "o'neil$x@example.com").login,
  ).toContain("--email 'o'\\''neil$x@example.com'");
});
