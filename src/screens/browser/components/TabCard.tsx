import { clsx } from 'clsx';
import Globe from 'lucide-react-native/icons/globe';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatHost } from '../../../browser/address';
import { getSiteInitial } from '../../../browser/site-badge';
import type { Tab } from '../../../browser/tabs-slice';
import { Icon, IconButton, Text } from '../../../components';
import { TINT_CLASSES } from '../../../theme';
import { getPageTitle } from '../page-title';

interface TabCardProps {
  tab: Tab;
  isActive: boolean;
  onSelect: () => void;
  onClose: () => void;
}

export function TabCard({
  tab,
  isActive,
  onSelect,
  onClose,
}: TabCardProps): ReactElement {
  const { t } = useTranslation();
  const title = getPageTitle(tab);
  return (
    <View
      className={clsx(
        'rounded-2xl border-2',
        isActive ? 'border-link' : 'border-transparent',
      )}
    >
      <Pressable
        role="tab"
        aria-label={title}
        aria-selected={isActive}
        onPress={onSelect}
        className="overflow-hidden rounded-card bg-card active:opacity-70"
      >
        <View className="min-h-11 justify-center pl-3 pr-10">
          <Text
            variant="detail"
            color="foreground"
            numberOfLines={1}
            className="font-semibold"
          >
            {title}
          </Text>
        </View>
        <View
          className={clsx(
            'min-h-[124px] items-center justify-center gap-1.5 px-2',
            TINT_CLASSES[tab.url === null ? 'muted' : tab.tone],
          )}
        >
          {tab.url === null ? (
            <Icon icon={Globe} color="muted" size={32} />
          ) : (
            <>
              <Text variant="title" color={tab.tone} allowFontScaling={false}>
                {getSiteInitial(tab.url)}
              </Text>
              <Text variant="detail" numberOfLines={1}>
                {formatHost(tab.url)}
              </Text>
            </>
          )}
        </View>
      </Pressable>
      <View className="absolute right-0 top-0">
        <IconButton
          icon={X}
          label={t('browser.closeTab', { title })}
          color="muted"
          size={16}
          onPress={onClose}
        />
      </View>
    </View>
  );
}
