import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import type { Tone } from '../theme';
import { cleanTitle } from './clean-title';
import { findLeastUsedTone } from './site-badge';

export const MAX_TAB_COUNT = 20;

export interface Tab {
  id: string;
  /** Null while the tab shows the start page. */
  url: string | null;
  title: string;
  isDesktopSite: boolean;
  /** Tells the tab from its neighbours, also on the same site. It never changes. */
  tone: Tone;
}

type NewTab = Pick<Tab, 'id' | 'url'>;

export interface TabsState {
  tabs: Tab[];
  /** Tab ids, most recently shown first. The first one is the active tab. */
  recentTabIds: string[];
  /** A tab past `MAX_TAB_COUNT`. It opens when the user closes another one. */
  pendingTab: NewTab | null;
}

const initialState: TabsState = {
  tabs: [],
  recentTabIds: [],
  pendingTab: null,
};

function findTab(state: TabsState, tabId: string | undefined): Tab | undefined {
  return state.tabs.find(tab => tab.id === tabId);
}

function activateTab(state: TabsState, tabId: string): void {
  state.recentTabIds = [
    tabId,
    ...state.recentTabIds.filter(id => id !== tabId),
  ];
}

function addTab(state: TabsState, tab: NewTab): void {
  const activeTab = findTab(state, state.recentTabIds[0]);
  const sameTab = state.tabs.find(({ url }) => url === tab.url);
  if (sameTab !== undefined) {
    activateTab(state, sameTab.id);
  } else if (activeTab?.url === null) {
    activeTab.url = tab.url;
  } else if (state.tabs.length >= MAX_TAB_COUNT) {
    state.pendingTab = tab;
  } else {
    const tone = findLeastUsedTone(state.tabs.map(openTab => openTab.tone));
    state.tabs.push({ ...tab, title: '', isDesktopSite: false, tone });
    activateTab(state, tab.id);
  }
}

export const tabsSlice = createSlice({
  name: 'browserTabs',
  initialState,
  reducers: create => ({
    /** Shows `url` in the tab that has it, else in the active start page, else in a new tab. */
    tabOpened: create.preparedReducer(
      (url: string | null) => ({ payload: { id: uuid.v4(), url } }),
      (state, action) => addTab(state, action.payload),
    ),
    tabActivated: create.reducer(
      (state, { payload: tabId }: PayloadAction<string>) => {
        if (findTab(state, tabId) !== undefined) {
          activateTab(state, tabId);
        }
      },
    ),
    tabUpdated: create.reducer(
      (state, { payload }: PayloadAction<Pick<Tab, 'id'> & Partial<Tab>>) => {
        const tab = findTab(state, payload.id);
        if (tab !== undefined) {
          tab.url = payload.url ?? tab.url;
          tab.title = cleanTitle(payload.title ?? tab.title);
          tab.isDesktopSite = payload.isDesktopSite ?? tab.isDesktopSite;
        }
      },
    ),
    tabClosed: create.reducer(
      (state, { payload: tabId }: PayloadAction<string>) => {
        const { pendingTab } = state;
        state.tabs = state.tabs.filter(tab => tab.id !== tabId);
        state.recentTabIds = state.recentTabIds.filter(id => id !== tabId);
        state.pendingTab = null;
        if (pendingTab !== null) {
          addTab(state, pendingTab);
        }
      },
    ),
    allTabsClosed: create.reducer(() => initialState),
    pendingTabCancelled: create.reducer(state => {
      state.pendingTab = null;
    }),
  }),
  selectors: {
    selectTabs: state => state.tabs,
    selectActiveTab: state => findTab(state, state.recentTabIds[0]),
    selectPendingTab: state => state.pendingTab,
  },
});

export const {
  tabOpened,
  tabActivated,
  tabUpdated,
  tabClosed,
  allTabsClosed,
  pendingTabCancelled,
} = tabsSlice.actions;
export const { selectTabs, selectActiveTab, selectPendingTab } =
  tabsSlice.selectors;
