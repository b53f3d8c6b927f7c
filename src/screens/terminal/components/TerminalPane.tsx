import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TextInput } from 'react-native';

import { Skeleton } from '../../../components';
import { useDevice } from '../../../devices/useDevice';
import { useReportHandoff } from '../../../handoff/useReportHandoff';
import { useServices } from '../../../services';
import { useObservable } from '../../../store/hooks';
import { getSessionTitle } from '../../../terminal/session-title';
import { isClosedState } from '../../../terminal/terminal-channel';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';
import { useInputLine } from '../hooks/useInputLine';
import { usePaste } from '../hooks/usePaste';
import { useSearch } from '../hooks/useSearch';
import { showKeyboard } from '../show-keyboard';
import { ClosedPanel } from './ClosedPanel';
import { ExtraKeys } from './ExtraKeys';
import { InputBar } from './InputBar';
import { SearchBar } from './SearchBar';
import { SnippetsSheet } from './SnippetsSheet';
import { TerminalMenu } from './TerminalMenu';
import { TerminalNotices } from './TerminalNotices';
import { TerminalView } from './TerminalView';

export type Tool = 'search' | 'menu' | 'snippets';

interface TerminalPaneProps {
  viewer: TerminalViewer;
  tool: Tool | null;
  isCompact: boolean;
  onToolChange(tool: Tool | null): void;
  onReplace(): void;
}

/** One tab's output, with the controls that its state allows. */
export function TerminalPane({
  viewer,
  tool,
  isCompact,
  onToolChange,
  onReplace,
}: TerminalPaneProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { deviceId, create } = viewer.channel.address;
  const device = useDevice(deviceId);
  const state = useObservable(viewer.channel.state);
  const session = useObservable(viewer.session);
  const inputRef = useRef<TextInput>(null);
  const line = useInputLine(viewer);
  const [pasteText, pasteDialog] = usePaste(viewer, line);
  const search = useSearch(viewer, tool === 'search');
  const closeTool = (): void => onToolChange(null);

  useReportHandoff(
    session && !isClosedState(state)
      ? {
          kind: 'terminal',
          deviceId,
          ref: session.id,
          title: getSessionTitle(session),
        }
      : null,
  );
  useEffect(() => {
    if (device?.online && viewer.channel.state.get().phase === 'offline') {
      viewer.channel.attach();
    }
  }, [viewer, device]);

  return (
    <View className="flex-1">
      <View className="flex-1">
        <TerminalView
          viewer={viewer}
          matches={search.matches ?? []}
          currentMatch={search.matches?.[search.index]}
          onRequestKeyboard={() => showKeyboard(inputRef.current)}
        />
        {session === null && !isClosedState(state) && (
          <View
            accessible
            role="progressbar"
            aria-label={t('terminal.phase.connecting')}
            className="absolute inset-0 gap-2 bg-terminal px-3 pt-1"
          >
            <Skeleton className="h-2.5 w-3/4 rounded-full" />
            <Skeleton className="h-2.5 w-1/2 rounded-full" />
            <Skeleton className="h-2.5 w-1/4 rounded-full" />
          </View>
        )}
        <TerminalNotices viewer={viewer} />
      </View>
      {tool === 'search' && <SearchBar search={search} onClose={closeTool} />}
      {tool !== 'search' && isClosedState(state) && (
        <ClosedPanel viewer={viewer} state={state} onReplace={onReplace} />
      )}
      {tool !== 'search' && !isClosedState(state) && (
        <View className="mt-1 border-t border-card pt-1">
          <ExtraKeys
            keys={line.keys}
            isCompact={isCompact}
            onPaste={async () => pasteText(await clipboard.getText())}
            onSnippets={() => onToolChange('snippets')}
          />
          <InputBar
            line={line}
            inputRef={inputRef}
            autoFocus={create && session === null}
            onPaste={pasteText}
          />
        </View>
      )}
      {tool === 'menu' && (
        <TerminalMenu
          viewer={viewer}
          onSnippets={() => onToolChange('snippets')}
          onClose={closeTool}
        />
      )}
      {tool === 'snippets' && (
        <SnippetsSheet onInsert={pasteText} onClose={closeTool} />
      )}
      {pasteDialog}
    </View>
  );
}
