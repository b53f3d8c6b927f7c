import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { FilePreview } from './preview/FilePreview';

export function FilePreviewScreen({
  route: { params },
}: ScreenProps<'FilePreview'>): ReactElement {
  return <FilePreview key={params.entry.path} entry={params.entry} />;
}
