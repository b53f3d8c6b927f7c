import { parseHubUrl } from './auth/hub-url';
import { DEFAULT_HUB_URL } from './config';

test('the preset hub is a valid URL in its normal form', () => {
  expect(parseHubUrl(DEFAULT_HUB_URL)).toEqual({ url: DEFAULT_HUB_URL });
});
