import { clsx } from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { IconButton, Text } from '../../../components';
import { getTabTitle } from '../../../terminal/session-title';
import type { TabsState } from '../../../terminal/terminal-tabs';

interface TabStripProps {
  state: TabsState;
  canCreate: boolean;
  onSelect(terminalId: string): void;
  onCloseActive(): void;
  onCreate(): void;
}

export function TabStrip({
  state,
  canCreate,
  onSelect,
  onCloseActive,
  onCreate,
}: TabStripProps): ReactElement {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const activeTabX = useRef(0);
  const revealActiveTab = (): void =>
    scrollView.current?.scrollTo({ x: activeTabX.current });
  return (
    <View className="shrink flex-row items-center pl-3 pr-1">
      <ScrollView
        ref={scrollView}
        horizontal
        role="tablist"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        onLayout={revealActiveTab}
        className="grow-0"
      >
        {state.tabs.map(({ id, session }) => {
          const isActive = id === state.activeId;
          const title = session ? getTabTitle(session) : t('terminal.title');
          return (
            <View
              key={id}
              className="flex-row items-center"
              onLayout={({ nativeEvent: { layout } }) => {
                if (isActive) {
                  activeTabX.current = layout.x;
                  revealActiveTab();
                }
              }}
            >
              {isActive && (
                <View className="absolute inset-x-0 inset-y-[5px] rounded-[10px] bg-input" />
              )}
              <Pressable
                role="tab"
                aria-label={title}
                aria-selected={isActive}
                onPress={() => onSelect(id)}
                className={clsx(
                  'h-11 min-w-11 items-center justify-center active:opacity-60',
                  isActive ? '-mr-2 pl-3' : 'px-3.5',
                )}
              >
                <Text
                  color={isActive ? 'foreground' : 'muted'}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.4}
                  className={clsx('max-w-40', isActive && 'font-semibold')}
                >
                  {title}
                </Text>
              </Pressable>
              {isActive && (
                <IconButton
                  icon={X}
                  label={t('terminal.close.action')}
                  color="muted"
                  size={16}
                  onPress={onCloseActive}
                />
              )}
            </View>
          );
        })}
      </ScrollView>
      <IconButton
        icon={Plus}
        label={t('terminal.new')}
        size={20}
        disabled={!canCreate}
        onPress={onCreate}
      />
    </View>
  );
}
