import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../services/files';
import { useColors } from '../theme';

/**
 * The library strips `file://` and percent-decodes the rest. iOS then decodes it again, which
 * fails on `50% off.pdf`, and Android parses it as a URI, in which `10:30.pdf` has a scheme.
 */
function escapeUri(uri: string): string {
  return Platform.OS === 'ios'
    ? uri.replace(/%25/g, '%2525')
    : encodeURIComponent(uri);
}

export function PdfView({
  uri,
  onPageChange,
  onError,
}: PdfViewProps): ReactElement {
  const colors = useColors();
  return (
    <Pdf
      source={{ uri: escapeUri(uri) }}
      trustAllCerts={false}
      maxScale={6}
      onPageChanged={onPageChange}
      onError={onError}
      style={[styles.fill, { backgroundColor: colors.background }]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
