import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useListHistoryQuery } from '../../../api/generated/endpoints';
import { getToneAt } from '../../../browser/site-badge';
import {
  Card,
  EmptyState,
  SectionLabel,
  Skeleton,
  Text,
  useIsLargeText,
} from '../../../components';
import { getPageTitle } from '../page-title';
import { LibraryRows } from './LibraryRows';
import { SiteInitial } from './SiteInitial';

const RECENT_PAGE_COUNT = 8;

interface StartPageProps {
  onNavigate: (url: string) => void;
  onImport: () => void;
}

export function StartPage({
  onNavigate,
  onImport,
}: StartPageProps): ReactElement {
  const { t } = useTranslation();
  const { data, isLoading } = useListHistoryQuery({ limit: RECENT_PAGE_COUNT });
  const widthClass = useIsLargeText() ? 'w-1/2' : 'w-1/4';
  const recentPages = data?.items ?? [];
  return (
    <ScrollView
      className="absolute inset-0 bg-background"
      contentContainerClassName="w-full max-w-[720px] grow gap-3 self-center px-4 pb-4"
    >
      {isLoading && <Skeleton className="mt-3 h-36 rounded-card" />}
      {!isLoading && recentPages.length === 0 && (
        <EmptyState
          icon={Globe}
          title={t('browser.start.title')}
          message={t('browser.start.message')}
        />
      )}
      {recentPages.length > 0 && (
        <View>
          <SectionLabel title={t('browser.recent')} />
          <Card className="flex-row flex-wrap px-1 py-2">
            {recentPages.map((page, index) => (
              <Pressable
                key={page.id}
                role="link"
                aria-label={getPageTitle(page)}
                onPress={() => onNavigate(page.url)}
                className={`${widthClass} items-center gap-1.5 px-1 py-2 active:opacity-60`}
              >
                <SiteInitial
                  url={page.url}
                  tone={getToneAt(index)}
                  size="large"
                />
                <Text
                  variant="detail"
                  color="foreground"
                  numberOfLines={2}
                  className="text-center"
                >
                  {getPageTitle(page)}
                </Text>
              </Pressable>
            ))}
          </Card>
        </View>
      )}
      <LibraryRows onImport={onImport} />
    </ScrollView>
  );
}
