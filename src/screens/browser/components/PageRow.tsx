import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { getToneAt } from '../../../browser/site-badge';
import { useOpenUrl } from '../../../browser/useOpenUrl';
import { Text } from '../../../components';
import { getPageTitle } from '../page-title';
import { SiteInitial } from './SiteInitial';

interface PageRowProps {
  page: { url: string; title: string };
  /** The row's index in its list, which selects its tone. */
  index: number;
  detail: string;
  action?: ReactNode;
}

/** A row that opens a page. Its height is constant, which keeps long lists steady. */
export function PageRow({
  page,
  index,
  detail,
  action,
}: PageRowProps): ReactElement {
  const openUrl = useOpenUrl();
  const title = getPageTitle(page);
  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role="link"
        aria-label={`${title}, ${detail}`}
        onPress={() => openUrl(page.url)}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-4 pr-1 active:opacity-60"
      >
        <SiteInitial url={page.url} tone={getToneAt(index)} size="regular" />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="detail" numberOfLines={1}>
            {detail}
          </Text>
        </View>
      </Pressable>
      {action}
    </View>
  );
}
