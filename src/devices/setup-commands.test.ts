import { readFileSync } from 'node:fs';
import { COMPUTER_PLATFORMS, getSetupCommands } from './setup-commands';

const HUB_URL = 'https://example.com/hub';

test('the login command names the hub and the account', () => {
  expect(getSetupCommands('linux', HUB_URL, 'me@example.com').login).toBe(
    'reachdeck login --hub https://example.com/hub --email me@example.com',
  );
});

test.each([
  ['linux', "'o'\\''neil$x@example.com'"],
  ['windows', "'o''neil$x@example.com'"],
])(
  'on %s, shell syntax in an address stays one literal argument',
  (platform, expected) => {
    expect(
      getSetupCommands(platform, HUB_URL, "o'neil$x@example.com").login,
    ).toContain(`--email ${expected}`);
  },
);

test.each(COMPUTER_PLATFORMS)(
  'the manual has the same start-at-login command for %s',
  platform => {
    expect(readFileSync('docs/desktop-client.md', 'utf8')).toContain(
      getSetupCommands(platform, HUB_URL, 'me@example.com').startAtLogin,
    );
  },
);
