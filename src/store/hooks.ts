import { createContext, useContext, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { ConnectionStatus } from '../realtime/hub-connection';
import type { ReadonlyValue } from '../utils/emitter';
import type { AppDispatch, RootState, Runtime } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime must be called inside RuntimeContext');
  }
  return runtime;
}

export function useObservable<Value>(value: ReadonlyValue<Value>): Value {
  return useSyncExternalStore(value.subscribe, value.get);
}

export function useConnectionStatus(): ConnectionStatus {
  return useObservable(useRuntime().connection.status);
}

export function useIsOnline(): boolean {
  return useConnectionStatus() === 'online';
}
