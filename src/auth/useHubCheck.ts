import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../services';
import { useAppDispatch, useAppSelector, useObservable } from '../store/hooks';
import { checkHub } from './hub-check';
import type { HubCheckResult } from './hub-check';
import { hubChecked } from './hub-slice';

export interface HubCheck {
  /** Undefined while a check is running. */
  result: HubCheckResult | undefined;
  repeatCheck: () => void;
}

/** Checks the current hub, and again whenever it or the network changes. */
export function useHubCheck(): HubCheck {
  const dispatch = useAppDispatch();
  const { network, networkType } = useServices();
  const currentNetworkType = useObservable(networkType);
  const hubUrl = useAppSelector(state => state.hub.url);
  const [attemptCount, setAttemptCount] = useState(0);
  const checkKey = `${attemptCount} ${currentNetworkType} ${hubUrl}`;
  const [lastCheck, setLastCheck] = useState<{
    key: string;
    result: HubCheckResult;
  }>();

  useEffect(() => {
    let isCurrent = true;
    void checkHub(network, hubUrl).then(result => {
      if (!isCurrent) {
        return;
      }
      setLastCheck({ key: checkKey, result });
      if ('health' in result) {
        dispatch(
          hubChecked({
            version: result.health.version,
            lastCheckedAt: new Date().toISOString(),
          }),
        );
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [checkKey, dispatch, hubUrl, network]);

  return {
    result: lastCheck?.key === checkKey ? lastCheck.result : undefined,
    repeatCheck: useCallback(() => setAttemptCount(count => count + 1), []),
  };
}
