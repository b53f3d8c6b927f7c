import { getViewCommand } from './view-command';

test('names the phone', () => {
  expect(getViewCommand({ id: '1', name: 'My phone' })).toBe(
    'reachdeck view "My phone"',
  );
});

test.each(['$(reboot)', 'a"b', '--help'])('uses the id for %j', name => {
  expect(getViewCommand({ id: '1', name })).toBe('reachdeck view 1');
});
