import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { IconButton } from '../../../components';
import { useServices } from '../../../services';
import type { CellPosition, CellRange } from '../../../terminal/grid';
import { findLinkAt } from '../../../terminal/links';
import type { ScreenCell } from '../../../terminal/mouse';
import { RowReader } from '../../../terminal/row-reader';
import {
  getSelectedText,
  moveSelectionEdge,
  selectAll,
  selectWord,
} from '../../../terminal/selection';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';
import { useFrames } from '../hooks/useFrames';
import { useGrid } from '../hooks/useGrid';
import { useOutputActions } from '../hooks/useOutputActions';
import { useScrollback } from '../hooks/useScrollback';
import { useTerminalGestures } from '../hooks/useTerminalGestures';
import { Cursor, Highlight } from './CellOverlays';
import { ScrollIndicator } from './ScrollIndicator';
import { SelectionBar } from './SelectionBar';
import { SelectionHandle } from './SelectionHandle';
import { TerminalRow } from './TerminalRow';

const HORIZONTAL_INSET = 12;
/** Rows drawn beyond each edge while scrolling, which the UI thread can reach before React. */
const OVERSCAN_ROW_COUNT = 24;
const EDGES = ['start', 'end'] as const;

interface TerminalViewProps {
  viewer: TerminalViewer;
  matches: CellRange[];
  currentMatch?: CellRange;
  onRequestKeyboard(): void;
}

export function TerminalView({
  viewer,
  matches,
  currentMatch,
  onRequestKeyboard,
}: TerminalViewProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { emulator } = viewer;
  const { cols } = emulator.size;
  useFrames(viewer);
  const { metrics, rowCount, probe, handleLayout } = useGrid(viewer);
  const scrollback = useScrollback(viewer, metrics.rowHeight, rowCount);
  const { originLine, topLine, offset, isFollowing } = scrollback;
  const actions = useOutputActions(viewer);
  const [reader] = useState(() => new RowReader(emulator));
  const [selection, setSelection] = useState<CellRange | null>(null);
  const isAtBottom = topLine >= emulator.screenTopLine;

  useEffect(() => viewer.inputs.subscribe(() => setSelection(null)), [viewer]);
  useEffect(() => setSelection(null), [cols, emulator.isAlternateScreen]);
  const revealLine = useEffectEvent(scrollback.revealLine);
  useEffect(
    () => currentMatch && revealLine(currentMatch.start.line),
    [currentMatch],
  );

  function clearSelection(): void {
    setSelection(null);
    if (isAtBottom) {
      scrollback.follow();
    }
  }

  function handleTap(position: CellPosition, cell: ScreenCell): void {
    const link = findLinkAt(emulator, position);
    if (selection) {
      clearSelection();
    } else if (
      emulator.modes.mouseTrackingMode !== 'none' &&
      viewer.channel.acceptsInput
    ) {
      viewer.click(cell);
    } else if (link) {
      actions.openLink(link);
    } else {
      onRequestKeyboard();
    }
  }

  function handleLongPress(position: CellPosition): void {
    haptics.trigger('impact');
    scrollback.pin();
    setSelection(selectWord(emulator, position));
  }

  function consumeSelection(action: (text: string) => void): void {
    if (selection) {
      action(getSelectedText(emulator, selection));
      clearSelection();
    }
  }

  const gesture = useTerminalGestures({
    viewer,
    metrics,
    scrollback,
    onTap: handleTap,
    onLongPress: handleLongPress,
  });
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -offset.get() }],
  }));
  const overscan = isFollowing ? 0 : OVERSCAN_ROW_COUNT;
  const rows = reader.readRows(
    topLine - overscan,
    topLine + rowCount + overscan,
  );
  const drawn = { rows, cols, metrics };
  const isDrawn = ({ start, end }: CellRange): boolean =>
    end.line >= topLine - overscan &&
    start.line <= topLine + rowCount + overscan;

  return (
    <View className="flex-1 overflow-hidden">
      <View pointerEvents="none" className="absolute w-[4000px] opacity-0">
        {probe}
      </View>
      <GestureDetector gesture={gesture}>
        <View
          role="log"
          aria-label={t('terminal.output')}
          aria-live="off"
          collapsable={false}
          onLayout={handleLayout}
          style={styles.grid}
        >
          {rows.length > 0 && (
            <Animated.View
              pointerEvents="none"
              style={[
                styles.rows,
                { top: (rows[0].line - originLine) * metrics.rowHeight },
                scrollStyle,
              ]}
            >
              {rows.map(row => (
                <TerminalRow key={row.line} row={row} metrics={metrics} />
              ))}
              {matches.filter(isDrawn).map(match => (
                <Highlight
                  key={`${match.start.line}:${match.start.col}`}
                  drawn={drawn}
                  range={match}
                  kind={match === currentMatch ? 'currentMatch' : 'match'}
                />
              ))}
              {selection && (
                <Highlight drawn={drawn} range={selection} kind="selection" />
              )}
              <Cursor drawn={drawn} viewer={viewer} />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      {emulator.screenTopLine > emulator.firstLine && (
        <ScrollIndicator
          offset={topLine - emulator.firstLine}
          maxOffset={emulator.screenTopLine - emulator.firstLine}
          rowCount={rowCount}
          onScrollPage={scrollback.scrollPage}
        />
      )}
      {selection &&
        EDGES.map(edge => (
          <SelectionHandle
            key={edge}
            edge={edge}
            position={selection[edge]}
            metrics={metrics}
            scrollback={scrollback}
            inset={HORIZONTAL_INSET}
            onMove={position =>
              setSelection(
                moveSelectionEdge(emulator, selection, edge, position),
              )
            }
          />
        ))}
      {selection && (
        <SelectionBar
          placement={
            selection.start.line - topLine > rowCount / 2 ? 'top' : 'bottom'
          }
          onCopy={() => consumeSelection(actions.copyText)}
          onSelectAll={() => setSelection(selectAll(emulator))}
          onAskAgent={() => consumeSelection(actions.askAgent)}
        />
      )}
      {!isAtBottom && !selection && (
        <View className="absolute bottom-3 right-3">
          <IconButton
            icon={ArrowDownToLine}
            label={t('terminal.jumpToBottom')}
            variant="input"
            size={20}
            onPress={scrollback.follow}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: HORIZONTAL_INSET },
  rows: { position: 'absolute', left: 0, right: 0 },
});
