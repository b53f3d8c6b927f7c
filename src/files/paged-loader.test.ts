import { PagedLoader } from './paged-loader';

const loadNumbers = async cursor => ({
  items: [cursor ?? 0],
  nextCursor: (cursor ?? 0) + 1,
});

test('a slow answer to an earlier query is dropped', async () => {
  let resolveSlowPage;
  const loader = new PagedLoader(
    () => new Promise(resolve => (resolveSlowPage = resolve)),
  );
  const slowLoad = loader.reload();
  await loader.reload(loadNumbers);

  resolveSlowPage({ items: ['stale'], nextCursor: null });
  await slowLoad;

  expect(loader.state.get().page.items).toEqual([0]);
});

test('a page is outdated until the next query has its answer', async () => {
  const loader = new PagedLoader(loadNumbers);
  await loader.reload();

  const load = loader.reload(async () => ({ items: [], nextCursor: null }));
  expect(loader.state.get()).toMatchObject({
    page: { items: [0] },
    isOutdated: true,
  });

  await load;
  expect(loader.state.get().isOutdated).toBeFalsy();
});

test('a page is requested once, however often the end is reached', async () => {
  const loadPage = jest.fn(loadNumbers);
  const loader = new PagedLoader(loadPage);
  await loader.reload();

  loader.loadMore();
  loader.loadMore();

  expect(loadPage.mock.calls).toEqual([[null], [1]]);
});

test('retry appends the page that failed', async () => {
  const loadPage = jest.fn(loadNumbers);
  const loader = new PagedLoader(loadPage);
  await loader.reload();
  loadPage.mockRejectedValueOnce(new Error('lost'));
  loader.loadMore();
  await new Promise(resolve => loader.state.subscribe(resolve));

  await loader.retry();

  expect(loader.state.get()).toEqual({
    page: { items: [0, 1], nextCursor: 2 },
    queryIndex: 0,
  });
});
