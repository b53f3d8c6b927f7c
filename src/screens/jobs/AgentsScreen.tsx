import { FlashList } from '@shopify/flash-list';
import { clsx } from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CardSegment,
  EmptyState,
  ErrorState,
  IconButton,
  LargeHeader,
  Screen,
  SectionLabel,
  SkeletonRows,
  usePendingAction,
  useToast,
} from '../../components';
import { getErrorMessage } from '../../i18n/error-message';
import { useNow } from '../../i18n/useNow';
import { selectJobSections } from '../../jobs/job-selectors';
import { loadOlderJobs, refreshJobs } from '../../jobs/job-sync';
import type { AgentJob } from '../../jobs/types';
import type { ScreenProps } from '../../navigation/types';
import {
  useAppDispatch,
  useAppSelector,
  useConnectionStatus,
} from '../../store/hooks';
import { useOfflineReason } from '../../store/useOfflineReason';
import { JobRow } from './components/JobRow';

const WITHOUT_SCROLL_ANCHOR = { disabled: true };

interface ListItem {
  job: AgentJob;
  /** Set on the first job of a section. */
  sectionTitle?: string;
  isLast: boolean;
}

function createSectionItems(title: string, jobs: AgentJob[]): ListItem[] {
  return jobs.map((job, index) => ({
    job,
    sectionTitle: index === 0 ? title : undefined,
    isLast: index === jobs.length - 1,
  }));
}

function renderJob(
  { job, sectionTitle, isLast }: ListItem,
  now: number,
): ReactElement {
  return (
    <View
      className={clsx(
        'w-full max-w-[720px] self-center px-4',
        isLast && 'pb-3',
      )}
    >
      {sectionTitle && <SectionLabel title={sectionTitle} />}
      <CardSegment isFirst={sectionTitle !== undefined} isLast={isLast}>
        <JobRow job={job} now={now} />
      </CardSegment>
    </View>
  );
}

export function AgentsScreen({
  navigation,
}: ScreenProps<'Agents'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const now = useNow();
  const status = useConnectionStatus();
  const offlineReason = useOfflineReason();
  const { hasLoaded, hasLoadFailed } = useAppSelector(state => state.jobs);
  const { active, finished } = useAppSelector(selectJobSections);
  const refresh = (): Promise<void> => dispatch(refreshJobs());
  const [handleRefresh, isRefreshing] = usePendingAction(refresh);
  const [handleEndReached] = usePendingAction(() =>
    dispatch(loadOlderJobs()).catch(error =>
      showToast(getErrorMessage(error), 'danger'),
    ),
  );

  const isOnline = status === 'online';
  const items = [
    ...createSectionItems(t('jobs.active'), active),
    ...createSectionItems(t('jobs.finished'), finished),
  ];
  const newJobButton = {
    label: t('jobs.new'),
    disabled: !isOnline,
    onPress: () => navigation.navigate('NewJob'),
  };

  function renderContent(): ReactElement {
    if (items.length > 0) {
      return (
        <FlashList
          data={items}
          extraData={now}
          keyExtractor={item => item.job.id}
          renderItem={({ item }) => renderJob(item, now)}
          maintainVisibleContentPosition={WITHOUT_SCROLL_ANCHOR}
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          onEndReached={isOnline ? handleEndReached : undefined}
          contentContainerStyle={styles.list}
        />
      );
    }
    if (hasLoaded) {
      return (
        <EmptyState
          icon={Sparkles}
          tone="agent"
          title={t('jobs.emptyTitle')}
          message={t('jobs.emptyMessage')}
          action={{ ...newJobButton, disabledReason: offlineReason }}
        />
      );
    }
    return hasLoadFailed || status === 'offline' ? (
      <ErrorState
        title={t('jobs.loadFailed')}
        message={t('jobs.loadFailedMessage')}
        onRetry={refresh}
      />
    ) : (
      <SkeletonRows />
    );
  }

  return (
    <Screen
      scroll={items.length === 0}
      header={
        <LargeHeader
          title={t('jobs.title')}
          actions={<IconButton icon={Plus} variant="card" {...newJobButton} />}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: 4 } });
