import ChevronRight from 'lucide-react-native/icons/chevron-right';
import House from 'lucide-react-native/icons/house';
import { Fragment, useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon, IconButton, Text } from '../../../components';
import { getDisplayName } from '../../../files/file-names';
import type { FileBreadcrumb } from '../../../files/file-types';

interface BreadcrumbsProps {
  breadcrumbs: FileBreadcrumb[];
  /** Receives no breadcrumb for the device's roots. */
  onOpen: (breadcrumb?: FileBreadcrumb) => void;
}

export function Breadcrumbs({
  breadcrumbs,
  onOpen,
}: BreadcrumbsProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const handleResize = (): void =>
    scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <View role="navigation" className="flex-row">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center pl-1 pr-2.5"
        onContentSizeChange={handleResize}
        onLayout={handleResize}
      >
        <IconButton
          icon={House}
          label={t('files.root.all')}
          size={18}
          onPress={() => onOpen()}
        />
        {breadcrumbs.map((breadcrumb, index) => {
          const isCurrent = index === breadcrumbs.length - 1;
          const name = getDisplayName(breadcrumb.name);
          return (
            <Fragment key={breadcrumb.path}>
              <Icon icon={ChevronRight} color="muted" size={14} />
              <Pressable
                role="link"
                aria-label={name}
                disabled={isCurrent}
                onPress={() => onOpen(breadcrumb)}
                className="min-h-11 min-w-11 items-center justify-center px-1.5 active:opacity-60"
              >
                <Text
                  color={isCurrent ? 'foreground' : 'link'}
                  numberOfLines={1}
                  className="max-w-56 font-medium"
                >
                  {name}
                </Text>
              </Pressable>
            </Fragment>
          );
        })}
      </ScrollView>
    </View>
  );
}
