import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../services/files';
import { useColors } from '../theme';

export function PdfView({
  uri,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const colors = useColors();
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      maxScale={6}
      onPageChanged={onPageChange}
      onError={onError}
      style={[styles.fill, { backgroundColor: colors.background }]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
