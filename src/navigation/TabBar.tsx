import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text, useIsCompactHeight } from '../components';
import type { TabDefinition } from './types';

interface TabButtonProps {
  tab: TabDefinition;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const badgeCount = tab.useBadgeCount?.() ?? 0;
  const isCompact = useIsCompactHeight();
  const label = t(tab.labelKey);
  const color = isSelected ? 'link' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={
        badgeCount > 0
          ? t('common.tabBadge', { label, count: badgeCount })
          : label
      }
      aria-selected={isSelected}
      onPress={onPress}
      className={clsx(
        'flex-1 items-center justify-center active:opacity-60',
        isCompact ? 'min-h-11 flex-row gap-3' : 'min-h-[50px] gap-0.5 pt-1.5',
      )}
    >
      <View>
        <Icon icon={tab.icon} color={color} size={24} />
        {badgeCount > 0 && (
          <View className="absolute -top-1 left-4 min-w-[18px] items-center rounded-full bg-destructive px-1 py-px">
            <Text variant="caption" color="white" allowFontScaling={false}>
              {badgeCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={isCompact ? 'caption' : 'tab'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface TabBarProps extends BottomTabBarProps {
  /** In the order of `state.routes`. */
  tabs: TabDefinition[];
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: TabBarProps): ReactElement {
  function handlePress(index: number): void {
    const { key, name } = state.routes[index];
    // The focused tab's stack returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index) {
      navigation.navigate(name);
    }
  }
  return (
    <View
      role="tablist"
      className="flex-row border-t border-input bg-background"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={index === state.index}
          onPress={() => handlePress(index)}
        />
      ))}
    </View>
  );
}
