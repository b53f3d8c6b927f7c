import { clsx } from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  tabActivated,
  tabClosed,
  tabOpened,
  type Tab,
} from '../../../browser/tabs-slice';
import { IconButton, Text } from '../../../components';
import { useAppDispatch } from '../../../store/hooks';
import { getPageTitle } from '../page-title';
import { SiteInitial } from './SiteInitial';

const ACTIVE_TAB_WIDTH = 176;
const INACTIVE_TAB_WIDTH = 112;

interface TabStripProps {
  tabs: Tab[];
  activeTabId: string | undefined;
  onOpenSwitcher: () => void;
}

export function TabStrip({
  tabs,
  activeTabId,
  onOpenSwitcher,
}: TabStripProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const scrollRef = useRef<ScrollView>(null);
  const activeIndex = tabs.findIndex(tab => tab.id === activeTabId);
  // Part of the previous tab stays in view, to show that the strip scrolls.
  const scrollOffset = Math.max(0, (activeIndex - 0.35) * INACTIVE_TAB_WIDTH);

  useEffect(
    () => scrollRef.current?.scrollTo({ x: scrollOffset }),
    [scrollOffset],
  );

  return (
    <View className="flex-row items-center pl-2 pr-1 pt-1">
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        aria-label={t('browser.openTabs')}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() =>
          scrollRef.current?.scrollTo({ x: scrollOffset })
        }
        className="flex-1"
      >
        {tabs.map(tab => {
          const isActive = tab.id === activeTabId;
          const title = getPageTitle(tab);
          return (
            <View
              key={tab.id}
              className={clsx(
                'flex-row items-center rounded-control',
                isActive ? 'bg-card' : 'bg-transparent',
              )}
              style={isActive ? styles.activeTab : styles.inactiveTab}
            >
              <Pressable
                role="tab"
                aria-label={title}
                aria-selected={isActive}
                onPress={() => dispatch(tabActivated(tab.id))}
                className="h-11 flex-1 flex-row items-center gap-2 pl-3 active:opacity-60"
              >
                {tab.url !== null && (
                  <SiteInitial url={tab.url} tone={tab.tone} size="small" />
                )}
                <Text
                  variant="detail"
                  color={isActive ? 'foreground' : 'muted'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.4}
                  className="flex-1 font-semibold"
                >
                  {title}
                </Text>
              </Pressable>
              {isActive && (
                <IconButton
                  icon={X}
                  label={t('browser.closeTab', { title })}
                  color="muted"
                  size={16}
                  onPress={() => dispatch(tabClosed(tab.id))}
                />
              )}
            </View>
          );
        })}
      </ScrollView>
      <IconButton
        icon={Plus}
        label={t('browser.newTab')}
        onPress={() => dispatch(tabOpened(null))}
      />
      <Pressable
        role="button"
        aria-label={t('browser.showTabs', { count: tabs.length })}
        onPress={onOpenSwitcher}
        className="h-11 w-11 items-center justify-center active:opacity-60"
      >
        <View className="h-[22px] w-[22px] items-center justify-center rounded-md border-2 border-link">
          <Text variant="caption" color="link" allowFontScaling={false}>
            {tabs.length}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  activeTab: { width: ACTIVE_TAB_WIDTH },
  inactiveTab: { width: INACTIVE_TAB_WIDTH },
});
