import { MAX_ROW_LENGTH, readTextPart, TEXT_PART_SIZE } from './text-reader';

function createSource(content) {
  const bytes = Buffer.from(content);
  return {
    read: async (_path, offset, length) =>
      bytes.subarray(offset, offset + length),
  };
}

async function readRows(content) {
  const source = createSource(content);
  const rows = [];
  let position = null;
  do {
    const part = await readTextPart(source, '/file', position);
    rows.push(...part.items);
    position = part.nextCursor;
  } while (position);
  return rows;
}

test.each(['a\n\nb\n', 'a\r\n\r\nb', '\ufeffa\n\nb'])(
  '%j has three numbered lines',
  async text => {
    expect(await readRows(text)).toEqual([
      { lineNumber: 1, text: 'a' },
      { lineNumber: 2, text: '' },
      { lineNumber: 3, text: 'b' },
    ]);
  },
);

test('lines and their numbers continue across parts', async () => {
  const lines = Array.from(
    { length: 20_000 },
    (_, index) => `línea ${index + 1}`,
  );
  expect(await readRows(lines.join('\n'))).toEqual(
    lines.map((text, index) => ({ lineNumber: index + 1, text })),
  );
});

test('a line longer than a part is split between characters', async () => {
  const line = `a${'🙂'.repeat(TEXT_PART_SIZE)}`;
  const rows = await readRows(line);
  expect(rows.map(row => row.text).join('')).toBe(line);
  expect(rows.filter(row => row.lineNumber !== null)).toHaveLength(1);
  expect([...rows[0].text]).toHaveLength(MAX_ROW_LENGTH);
});

test('bytes that are not UTF-8 are replaced', async () => {
  expect(await readRows([0x61, 0xe9, 0x62])).toEqual([
    { lineNumber: 1, text: 'a\ufffdb' },
  ]);
});

test('a file with a NUL byte is not text', async () => {
  await expect(readRows([0x61, 0])).rejects.toMatchObject({ code: 'not_text' });
});
