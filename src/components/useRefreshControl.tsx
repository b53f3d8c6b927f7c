import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import type { RefreshControlProps } from 'react-native';
import { useColors } from '../theme';
import { usePendingAction } from './usePendingAction';

/** Returns a scroll view's `refreshControl`, which spins until the promise of `onRefresh` settles. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const [handleRefresh, isRefreshing] = usePendingAction(async () =>
    onRefresh?.(),
  );
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.muted}
      />
    )
  );
}
