import { FlashList } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components';
import { findLastScreenshot, groupSteps } from '../../../jobs/timeline';
import type { TimelineItem } from '../../../jobs/timeline';
import type { AgentJob, AgentStep } from '../../../jobs/types';
import { useFollowEnd } from '../hooks/useFollowEnd';
import { TimelineRow } from './TimelineRow';

const ROW_CLASS = 'w-full max-w-[720px] self-center px-4';

interface TimelineListProps {
  job: AgentJob;
  steps: AgentStep[];
  header: ReactNode;
  footer: ReactNode;
  onStartReached: () => void;
}

export function TimelineList({
  job,
  steps,
  header,
  footer,
  onStartReached,
}: TimelineListProps): ReactElement {
  const { t } = useTranslation();
  const follow = useFollowEnd<TimelineItem>();
  const items = useMemo(() => groupSteps(steps), [steps]);
  const lastScreenshot = useMemo(() => findLastScreenshot(steps), [steps]);
  const [initialIndex] = useState(items.length - 1);
  // Rows are recycled, so they cannot keep this themselves.
  const [expandedBySeq, setExpandedBySeq] = useState<Record<number, boolean>>(
    {},
  );

  function toggleItem(seq: number): void {
    follow.stopFollowing();
    setExpandedBySeq(current => ({ ...current, [seq]: !current[seq] }));
  }

  function renderItem({ item }: { item: TimelineItem }): ReactElement {
    return (
      <View className={`${ROW_CLASS} pb-3`}>
        <TimelineRow
          item={item}
          job={job}
          lastScreenshot={lastScreenshot}
          isExpanded={expandedBySeq[item.seq] ?? false}
          onToggle={() => toggleItem(item.seq)}
        />
      </View>
    );
  }

  return (
    <View
      aria-label={t('jobs.detail.timeline')}
      className="flex-1"
      onLayout={follow.handleResize}
    >
      <FlashList
        ref={follow.listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => String(item.seq)}
        getItemType={item => item.type}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        ListHeaderComponent={
          <View className={`${ROW_CLASS} py-3`}>{header}</View>
        }
        ListFooterComponent={
          <View className={`${ROW_CLASS} gap-3 pb-2`}>{footer}</View>
        }
        onStartReached={onStartReached}
        onStartReachedThreshold={1.5}
        onScroll={follow.handleScroll}
        onContentSizeChange={follow.handleResize}
        onLoad={follow.handleResize}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      />
      {follow.isAwayFromEnd && (
        <View className="absolute bottom-2 right-4 rounded-full border border-input">
          <IconButton
            icon={ArrowDown}
            variant="card"
            label={t('jobs.detail.jumpToLatest')}
            onPress={follow.scrollToEnd}
          />
        </View>
      )}
    </View>
  );
}
