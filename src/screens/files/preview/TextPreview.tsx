import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Skeleton, Text } from '../../../components';
import { readTextPart } from '../../../files/text-reader';
import type { TextPosition, TextRow } from '../../../files/text-reader';
import { usePages } from '../../../files/usePages';
import { getErrorCode } from '../../../i18n/error-message';
import { MONOSPACE_WIDTH_RATIO } from '../../../theme';
import { FileErrorState } from '../components/FileError';
import { PageFooter } from '../components/PageFooter';
import type { PreviewProps } from './NoPreview';

const CODE_FONT_SIZE = 13;
const MIN_DIGIT_COUNT = 2;
/** Up to 16 columns, which leaves room for the text on a narrow screen. */
const INDENT_PATTERN = /^(\t{1,4}| {0,16})/;
const TAB_SPACES = '    ';
const SKELETON_WIDTHS = [
  'w-1/2',
  'w-3/4',
  'w-2/3',
  'w-1/4',
  'w-5/6',
  'w-3/5',
  'w-2/5',
  'w-3/4',
];

function TextSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="mx-2 flex-1 gap-2.5 rounded-card bg-card p-4"
    >
      {SKELETON_WIDTHS.map((width, index) => (
        <Skeleton key={index} className={`h-3 rounded-full ${width}`} />
      ))}
    </View>
  );
}

export function TextPreview({
  entry,
  files,
  renderFallback,
}: PreviewProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const { source, unavailableReason } = files;
  const loadPart = useCallback(
    (position: TextPosition | null) =>
      readTextPart(source, entry.path, position),
    [source, entry.path],
  );
  const parts = usePages(loadPart, unavailableReason === undefined);
  const { page, error } = parts;

  if (getErrorCode(error) === 'not_text') {
    return renderFallback('unsupported');
  }
  if (!page) {
    return error ? (
      <FileErrorState error={error} onRetry={parts.retry} />
    ) : (
      <TextSkeleton />
    );
  }
  if (page.items.length === 0) {
    return renderFallback('empty');
  }

  const digitCount = Math.max(
    String(page.items.length).length,
    MIN_DIGIT_COUNT,
  );
  const characterWidth = CODE_FONT_SIZE * MONOSPACE_WIDTH_RATIO * fontScale;
  const gutterStyle = { minWidth: Math.ceil(digitCount * characterWidth) };

  function renderRow({ item }: { item: TextRow }): ReactElement {
    const indent = INDENT_PATTERN.exec(item.text)![0];
    return (
      <View className="flex-row gap-3 px-2.5">
        <Text
          variant="code"
          color="muted"
          aria-hidden
          className="text-right"
          style={gutterStyle}
        >
          {item.lineNumber}
        </Text>
        {/* As padding, the indent also holds for the lines that a long one wraps to. */}
        <Text
          variant="code"
          selectable
          className="min-w-0 flex-1"
          style={{
            paddingLeft:
              indent.replaceAll('\t', TAB_SPACES).length * characterWidth,
          }}
        >
          {item.text.slice(indent.length) || ' '}
        </Text>
      </View>
    );
  }

  return (
    <View className="mx-2 flex-1 overflow-hidden rounded-card bg-card">
      <FlashList
        data={page.items}
        renderItem={renderRow}
        onEndReached={parts.loadMore}
        onEndReachedThreshold={2}
        contentContainerStyle={styles.content}
        ListFooterComponent={<PageFooter pages={parts} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 12 } });
