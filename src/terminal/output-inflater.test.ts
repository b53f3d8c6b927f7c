import { deflateRawSync } from 'node:zlib';

import { createSequence } from '../../test/terminal-helpers';
import { decodeUtf8 } from '../utils/bytes';
import { OutputInflater } from './output-inflater';

test('inflates messages that refer to earlier ones', () => {
  const text = createSequence(1, 3000).repeat(5);
  const output = Buffer.from(text);
  const inflater = new OutputInflater();
  let inflated = '';

  for (let start = 0; start < output.length; start += 4096) {
    const chunk = output.subarray(start, start + 4096);
    const dictionary = output.subarray(0, start);
    const data = deflateRawSync(chunk, { dictionary });
    inflated += decodeUtf8(inflater.inflateOutput(data, chunk.length));
  }

  expect(inflated).toBe(text);
});
