import { useSyncExternalStore } from 'react';
import type { ReadonlyValue } from '../../../utils/emitter';

export function useObservable<Value>(observable: ReadonlyValue<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}
