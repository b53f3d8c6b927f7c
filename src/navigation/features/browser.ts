import Globe from 'lucide-react-native/icons/globe';
import type { Schemas } from '../../api/types';
import { BookmarksScreen } from '../../screens/browser/BookmarksScreen';
import { BrowserScreen } from '../../screens/browser/BrowserScreen';
import { HistoryScreen } from '../../screens/browser/HistoryScreen';
import { TabSwitcherScreen } from '../../screens/browser/TabSwitcherScreen';
import type { FeatureUi } from '../types';

export type BrowserParams = {
  TabSwitcher: undefined;
  Bookmarks: { folder?: Schemas['BookmarkFolder'] };
  History: undefined;
};

export const browserUi: FeatureUi = {
  tab: {
    name: 'Browser',
    labelKey: 'browser.title',
    icon: Globe,
    getComponent: () => BrowserScreen,
  },
  routes: [
    {
      name: 'TabSwitcher',
      getComponent: () => TabSwitcherScreen,
      options: { animation: 'fade' },
    },
    { name: 'Bookmarks', getComponent: () => BookmarksScreen },
    { name: 'History', getComponent: () => HistoryScreen },
  ],
};
