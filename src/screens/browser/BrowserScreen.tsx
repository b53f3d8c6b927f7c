import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getSyncedUrl } from '../../browser/address';
import {
  selectActiveTab,
  selectTabs,
  tabOpened,
  tabUpdated,
  type Tab,
} from '../../browser/tabs-slice';
import { Screen, useBackHandler } from '../../components';
import {
  useReportHandoff,
  type HandoffItem,
} from '../../handoff/useReportHandoff';
import type { ScreenProps } from '../../navigation/types';
import type { WebPageHandle } from '../../services/browser';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { AddressEditor } from './components/AddressEditor';
import { BrowserMenu } from './components/BrowserMenu';
import { BrowserPage, INITIAL_PAGE_STATE } from './components/BrowserPage';
import { ImportSheet } from './components/ImportSheet';
import { StartPage } from './components/StartPage';
import { TabLimitSheet } from './components/TabLimitSheet';
import { TabStrip } from './components/TabStrip';
import { Toolbar } from './components/Toolbar';
import { useBookmarkImport } from './hooks/useBookmarkImport';
import { useMountedTabs } from './hooks/useMountedTabs';

/** From this width the tab strip sits beside the toolbar, which leaves a landscape page more height. */
const SINGLE_ROW_WIDTH = 740;

function getHandoffItem(tab: Tab | undefined): HandoffItem | null {
  const ref = getSyncedUrl(tab?.url ?? '');
  return tab === undefined || ref === null
    ? null
    : { kind: 'url', ref, title: tab.title };
}

export function BrowserScreen({
  navigation,
}: ScreenProps<'Browser'>): ReactElement {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isSingleRow = useWindowDimensions().width >= SINGLE_ROW_WIDTH;
  const tabs = useAppSelector(selectTabs);
  const activeTab = useAppSelector(selectActiveTab);
  const mountedTabs = useMountedTabs(tabs, activeTab);
  const bookmarkImport = useBookmarkImport();
  const pageRef = useRef<WebPageHandle>(null);
  const [reportedPage, setReportedPage] = useState(INITIAL_PAGE_STATE);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [editedTabId, setEditedTabId] = useState<string | null>(null);
  const url = activeTab?.url ?? null;
  const page = url === null ? INITIAL_PAGE_STATE : reportedPage;
  const isEditing = editedTabId === activeTab?.id;

  useReportHandoff(getHandoffItem(activeTab));
  useBackHandler(
    () => pageRef.current?.goBack(),
    isFocused && page.canGoBack && !isEditing,
  );

  useEffect(() => {
    if (activeTab === undefined) {
      dispatch(tabOpened(null));
    }
  }, [dispatch, activeTab]);

  function handleNavigate(nextUrl: string): void {
    setEditedTabId(null);
    if (activeTab?.url === null) {
      dispatch(tabUpdated({ id: activeTab.id, url: nextUrl }));
    } else {
      pageRef.current?.loadUrl(nextUrl);
    }
  }

  return (
    <View className="flex-1">
      <View className="flex-1" aria-hidden={isEditing}>
        <Screen
          scroll={false}
          header={
            <View className={isSingleRow ? 'flex-row-reverse' : 'flex-col'}>
              <View className={isSingleRow ? 'flex-1 pt-0.5' : 'pt-0'}>
                <TabStrip
                  tabs={tabs}
                  activeTabId={activeTab?.id}
                  onOpenSwitcher={() => navigation.navigate('TabSwitcher')}
                />
              </View>
              <View className={isSingleRow ? 'flex-1' : 'grow-0'}>
                <Toolbar
                  url={url}
                  page={page}
                  pageRef={pageRef}
                  onEditAddress={() => setEditedTabId(activeTab?.id ?? null)}
                  onOpenMenu={() => setIsMenuOpen(true)}
                />
              </View>
            </View>
          }
        >
          {mountedTabs.map(tab => (
            <BrowserPage
              key={`${tab.id} ${tab.isDesktopSite}`}
              ref={tab === activeTab ? pageRef : undefined}
              tab={tab}
              isActive={tab === activeTab}
              onStateChange={setReportedPage}
            />
          ))}
          {url === null && (
            <StartPage
              onNavigate={handleNavigate}
              onImport={bookmarkImport.start}
            />
          )}
        </Screen>
      </View>
      {isEditing && (
        <AddressEditor
          currentUrl={url}
          onNavigate={handleNavigate}
          onCancel={() => setEditedTabId(null)}
        />
      )}
      {activeTab && (
        <BrowserMenu
          visible={isMenuOpen}
          tab={activeTab}
          onImport={bookmarkImport.start}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <ImportSheet
        bookmarkImport={bookmarkImport}
        onShowBookmarks={() => navigation.navigate('Bookmarks', {})}
      />
      <TabLimitSheet />
    </View>
  );
}
