import type { PropsWithChildren, ReactElement } from 'react';
import { LocalFilesProvider } from './LocalFilesProvider';
import { useShareEndNotice } from './useShareEndNotice';

export function PhoneShareProvider({
  children,
}: PropsWithChildren): ReactElement {
  useShareEndNotice();
  return <LocalFilesProvider>{children}</LocalFilesProvider>;
}
