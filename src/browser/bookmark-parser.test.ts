import { parseBookmarks } from './bookmark-parser';

const NESTED_EXPORT = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>
<DL><p>
  <DT><H3 ADD_DATE="1">Café</H3>
  <DD>A folder description
  <DL><p>
    <DT><H3>Empty</H3>
    <DL><p>
    </DL><p>
    <DT><H3>Menus</H3>
    <DL><p>
      <DT><A HREF="https://example.com/menu" ICON="data:image/png;base64,AAAA">Crème
        brûlée</A>
    </DL><p>
    <HR>
    <DT><A HREF="https://example.com/hours">Hours</A>
  </DL><p>
  <DT><A HREF="https://example.com/">Home</A>
</DL><p>`;

const NESTED_BOOKMARKS = [
  {
    title: 'Crème brûlée',
    url: 'https://example.com/menu',
    folder: 'Café / Menus',
  },
  { title: 'Hours', url: 'https://example.com/hours', folder: 'Café' },
  { title: 'Home', url: 'https://example.com/', folder: null },
];

async function parseField(html, field) {
  return (await parseBookmarks(html)).map(bookmark => bookmark[field]);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['LF line ends', NESTED_EXPORT],
  ['CRLF line ends', NESTED_EXPORT.replace(/\n/g, '\r\n')],
  ['CR line ends', NESTED_EXPORT.replace(/\n/g, '\r')],
  ['a byte order mark', `\ufeff${NESTED_EXPORT}`],
  [
    'lower-case markup',
    NESTED_EXPORT.replace(/<\/?\w+( HREF)?/g, tag => tag.toLowerCase()),
  ],
  ['decomposed accents', NESTED_EXPORT.normalize('NFD')],
  [
    'accents as entities',
    NESTED_EXPORT.replace(/é/g, '&eacute;').replace(/û/g, '&#251;'),
  ],
  [
    'no outer list',
    NESTED_EXPORT.replace('<DL><p>', '').replace(/<\/DL><p>$/, ''),
  ],
])('reads nested folders with %s', async (_, html) => {
  expect(await parseBookmarks(html)).toEqual(NESTED_BOOKMARKS);
});

test('keeps duplicates and non-web links, so that the import can count them', async () => {
  const html =
    '<DT><A HREF="place:sort=8">A</A><DT><A HREF="?x">B</A><DT><A HREF="?x">C</A>';
  expect(await parseField(html, 'url')).toEqual(['place:sort=8', '?x', '?x']);
});

test('decodes an escaped ampersand in a URL and leaves a bare one', async () => {
  const html = '<DT><A HREF="https://example.com/?a=1&amp;b=2&copy=3">A</A>';
  expect(await parseField(html, 'url')).toEqual([
    'https://example.com/?a=1&b=2&copy=3',
  ]);
});

test('ignores markup and links inside a description', async () => {
  const html = `<DL><DT><A HREF="https://example.com/a">A</A>
    <DD>x ---> y </code><li>see <a href="https://example.com/aside">this</a>
    <DT><A HREF="https://example.com/b">B</A></DL>`;
  expect(await parseField(html, 'title')).toEqual(['A', 'B']);
});

test('ends an unclosed link at the next entry or at the end of the file', async () => {
  const html =
    '<DL><DT><A HREF="https://example.com/a">A<DT><A HREF="https://example.com/b">B';
  expect(await parseField(html, 'title')).toEqual(['A', 'B']);
});

test('does not read a slash in a folder name as nesting', async () => {
  const html =
    '<DT><H3>CI / CD</H3><DL><DT><A HREF="https://example.com/">A</A></DL>';
  expect(await parseField(html, 'folder')).toEqual(['CI/CD']);
});

test('finds nothing in a file without links', async () => {
  expect(await parseBookmarks('{"roots": {}}')).toEqual([]);
});

describe('a file that takes many slices', () => {
  const titles = Array.from(
    { length: 500 },
    (_, index) => `Tom & Zoë ${index}`,
  );
  const html = titles
    .map(
      title =>
        `<DT><A HREF="https://example.com/">${title.replace('&', '&amp;')}</A>`,
    )
    .join('\n');

  beforeEach(() => {
    let time = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (time += 20));
  });

  test('loses nothing at slice boundaries', async () => {
    expect(await parseField(html, 'title')).toEqual(titles);
  });

  test('reports rising progress that ends at 1', async () => {
    const fractions = [];
    await parseBookmarks(html, fraction => fractions.push(fraction));
    expect(fractions.length).toBeGreaterThan(3);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });
});
