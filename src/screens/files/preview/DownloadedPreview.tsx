import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile, ProgressBar, Text } from '../../../components';
import { ZoomableImage } from '../../../components/ZoomableImage';
import { useServices } from '../../../services';
import {
  getEntryTitle,
  getFileAppearance,
} from '../components/entry-appearance';
import { FileErrorState } from '../components/FileError';
import { formatProgress } from '../components/transfer-detail';
import type { PreviewProps } from './NoPreview';
import { usePreviewFile } from './usePreviewFile';

interface PdfPagesProps {
  uri: string;
  onError: () => void;
}

function PdfPages({ uri, onError }: PdfPagesProps): ReactElement {
  const { t } = useTranslation();
  const { PdfView } = useServices();
  const [position, setPosition] = useState({ pageNumber: 1, pageCount: 1 });
  return (
    <View className="flex-1">
      <PdfView
        uri={uri}
        onPageChange={(pageNumber, pageCount) =>
          setPosition({ pageNumber, pageCount })
        }
        onError={onError}
      />
      {position.pageCount > 1 && (
        <View
          pointerEvents="none"
          className="absolute bottom-4 self-center rounded-full bg-black/70 px-3 py-1.5"
        >
          <Text variant="caption" color="white">
            {t('files.preview.page', position)}
          </Text>
        </View>
      )}
    </View>
  );
}

interface DownloadedPreviewProps extends PreviewProps {
  kind: 'image' | 'pdf';
  onLoad: (uri: string) => void;
}

export function DownloadedPreview({
  entry,
  files,
  renderFallback,
  kind,
  onLoad,
}: DownloadedPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { uri, error, fraction, retry } = usePreviewFile(files, entry);
  const [isUndecodable, setIsUndecodable] = useState(false);
  const handleError = (): void => setIsUndecodable(true);
  useEffect(() => {
    if (uri !== undefined) {
      onLoad(uri);
    }
  }, [uri, onLoad]);

  if (error) {
    return <FileErrorState error={error} onRetry={retry} />;
  }
  if (isUndecodable) {
    return renderFallback('undecodable');
  }
  if (uri === undefined) {
    return (
      <View className="flex-1 items-center justify-center gap-3">
        <IconTile {...getFileAppearance(entry.name)} size="large" />
        <View className="mt-3 w-48">
          <ProgressBar fraction={fraction} label={t('common.loading')} />
        </View>
        <Text variant="detail" tabular>
          {formatProgress(fraction * entry.size, entry.size)}
        </Text>
      </View>
    );
  }
  return kind === 'pdf' ? (
    <PdfPages uri={uri} onError={handleError} />
  ) : (
    <ZoomableImage
      uri={uri}
      label={getEntryTitle(entry)}
      onError={handleError}
    />
  );
}
