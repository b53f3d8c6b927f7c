import { useState } from 'react';
import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useIsCompactHeight } from '../../../components';
import { useUnavailableReason } from '../../../devices/useDevice';
import { useAppNavigation } from '../../../navigation/hooks';
import { useObservable } from '../../../store/hooks';
import { isClosedState } from '../../../terminal/terminal-channel';
import type { TabsState, TerminalTabs } from '../../../terminal/terminal-tabs';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';
import { SharingBanner } from '../../phone-share/SharingBanner';
import { CloseDialog } from './CloseDialog';
import { TabStrip } from './TabStrip';
import { TerminalHeader } from './TerminalHeader';
import { TerminalPane } from './TerminalPane';
import type { Tool } from './TerminalPane';

interface TerminalWorkspaceProps {
  tabs: TerminalTabs;
  state: TabsState;
  /** The active tab's viewer. */
  viewer: TerminalViewer;
}

export function TerminalWorkspace({
  tabs,
  state,
  viewer,
}: TerminalWorkspaceProps): ReactElement {
  const navigation = useAppNavigation();
  const { deviceId, terminalId } = viewer.channel.address;
  const channelState = useObservable(viewer.channel.state);
  const canCreate = useUnavailableReason(deviceId, 'terminal') === undefined;
  const isCompact = useIsCompactHeight();
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const [tool, setTool] = useState<Tool | null>(null);
  const [closeScope, setCloseScope] = useState<'tab' | 'screen' | null>(null);

  function finishClosing(scope: typeof closeScope): void {
    setCloseScope(null);
    if (scope === 'screen' || state.tabs.length === 1) {
      navigation.goBack();
    } else {
      tabs.removeTab(terminalId);
    }
  }

  function requestClose(scope: 'tab' | 'screen'): void {
    if (isClosedState(channelState)) {
      finishClosing(scope);
    } else {
      setCloseScope(scope);
    }
  }

  function replaceTab(): void {
    tabs.createTab(viewer.session.get()?.workingDirectory);
    tabs.removeTab(terminalId);
  }

  return (
    <>
      {/* In landscape, the keyboard leaves room for the header or for the output. */}
      {!(isCompact && isKeyboardVisible) && (
        <TerminalHeader
          deviceId={deviceId}
          phase={channelState.phase}
          isCompact={isCompact}
          onBack={() => requestClose('screen')}
          onSearch={() => setTool(tool === 'search' ? null : 'search')}
          onMenu={() => setTool('menu')}
          tabStrip={
            <TabStrip
              state={state}
              canCreate={canCreate}
              onSelect={id => tabs.selectTab(id)}
              onCloseActive={() => requestClose('tab')}
              onCreate={() =>
                tabs.createTab(viewer.session.get()?.workingDirectory)
              }
            />
          }
        />
      )}
      <SharingBanner />
      <TerminalPane
        key={terminalId}
        viewer={viewer}
        tool={tool}
        isCompact={isCompact}
        onToolChange={setTool}
        onReplace={replaceTab}
      />
      {closeScope && (
        <CloseDialog
          viewer={viewer}
          onClosed={() => finishClosing(closeScope)}
          onKeepRunning={() => finishClosing('screen')}
          onCancel={() => setCloseScope(null)}
        />
      )}
    </>
  );
}
