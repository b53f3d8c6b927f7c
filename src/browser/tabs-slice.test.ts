import {
  MAX_TAB_COUNT,
  pendingTabCancelled,
  selectActiveTab,
  tabActivated,
  tabClosed,
  tabOpened,
  tabsSlice,
  tabUpdated,
} from './tabs-slice';

const { reducer } = tabsSlice;

function buildUrl(index) {
  return `https://example.com/${index}`;
}

function openTabs(tabCount) {
  return Array.from({ length: tabCount }, (_, index) =>
    tabOpened(buildUrl(index)),
  ).reduce(reducer, tabsSlice.getInitialState());
}

function getActiveUrl(state) {
  return selectActiveTab({ browserTabs: state })?.url;
}

test('a new tab goes last and becomes active', () => {
  const state = openTabs(2);
  expect(state.tabs.map(tab => tab.url)).toEqual([buildUrl(0), buildUrl(1)]);
  expect(getActiveUrl(state)).toBe(buildUrl(1));
});

test('a URL that is already open activates its tab', () => {
  const state = reducer(openTabs(3), tabOpened(buildUrl(0)));
  expect(state.tabs).toHaveLength(3);
  expect(getActiveUrl(state)).toBe(buildUrl(0));
});

test('a URL replaces the active start page', () => {
  const state = [tabOpened(null), tabOpened(buildUrl(9))].reduce(
    reducer,
    openTabs(1),
  );
  expect(state.tabs.map(tab => tab.url)).toEqual([buildUrl(0), buildUrl(9)]);
});

test('closing the active tab returns to the one shown before it', () => {
  const opened = openTabs(3);
  const [first, second] = opened.tabs;
  const actions = [
    tabActivated(first.id),
    tabActivated(second.id),
    tabClosed(second.id),
  ];
  expect(getActiveUrl(actions.reduce(reducer, opened))).toBe(buildUrl(0));
});

test('four tabs have four tones', () => {
  expect(new Set(openTabs(4).tabs.map(tab => tab.tone)).size).toBe(4);
});

test("a new tab takes a closed tab's tone, and the others keep theirs", () => {
  const opened = openTabs(4);
  const [first, second, ...others] = opened.tabs;
  const state = [tabClosed(second.id), tabOpened(null)].reduce(reducer, opened);
  expect(state.tabs).toMatchObject([first, ...others, { tone: second.tone }]);
});

test('an update for a closed tab changes nothing', () => {
  const state = openTabs(1);
  expect(reducer(state, tabUpdated({ id: 'closed', title: 'Late' }))).toBe(
    state,
  );
});

describe('a tab past the limit', () => {
  const state = openTabs(MAX_TAB_COUNT + 1);

  test('waits instead of opening', () => {
    expect(state.tabs).toHaveLength(MAX_TAB_COUNT);
    expect(state.pendingTab.url).toBe(buildUrl(MAX_TAB_COUNT));
  });

  test('opens when another tab closes', () => {
    const next = reducer(state, tabClosed(state.tabs[3].id));
    expect(next.tabs).toHaveLength(MAX_TAB_COUNT);
    expect(getActiveUrl(next)).toBe(buildUrl(MAX_TAB_COUNT));
  });

  test('stays closed after a cancel', () => {
    const next = [pendingTabCancelled(), tabClosed(state.tabs[3].id)].reduce(
      reducer,
      state,
    );
    expect(next.tabs).toHaveLength(MAX_TAB_COUNT - 1);
  });
});
