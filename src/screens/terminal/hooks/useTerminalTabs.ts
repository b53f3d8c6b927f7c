import { useEffect, useRef, useState } from 'react';

import { useToast } from '../../../components';
import { i18n } from '../../../i18n';
import type { AppParams } from '../../../navigation/types';
import { useObservable, useRuntime } from '../../../store/hooks';
import { TerminalTabs } from '../../../terminal/terminal-tabs';
import type { TabsState } from '../../../terminal/terminal-tabs';
import { TerminalViewer } from '../../../terminal/terminal-viewer';
import { useTerminalSessions } from '../../../terminal/useTerminalSessions';

/** Replaced by the measured size before the terminal opens. */
const INITIAL_SIZE = { cols: 80, rows: 24 };

/** Shows the terminal that `params` names, or a new one. */
export function useTerminalTabs(
  params: AppParams['Terminal'],
): [TerminalTabs, TabsState] {
  const { socket } = useRuntime();
  const [tabs] = useState(
    () =>
      new TerminalTabs(
        params.deviceId,
        address =>
          new TerminalViewer({
            socket,
            address,
            size: INITIAL_SIZE,
            gapLabel: i18n.t('terminal.gap'),
          }),
      ),
  );
  const sessions = useTerminalSessions(params.deviceId);
  const showToast = useToast();
  // A change of theme replaces `showToast`, and must not dispose of the tabs.
  const showToastRef = useRef(showToast);

  useEffect(() => {
    showToastRef.current = showToast;
  }, [showToast]);
  useEffect(
    () => () => {
      if (tabs.hasStalledInput) {
        showToastRef.current(
          i18n.t('terminal.notice.inputAbandoned'),
          'danger',
        );
      }
      tabs.dispose();
    },
    [tabs],
  );
  useEffect(() => {
    if (params.terminalId === undefined) {
      tabs.createTab(params.workingDirectory);
    } else {
      tabs.selectTab(params.terminalId);
    }
  }, [tabs, params]);
  useEffect(() => sessions && tabs.mergeSessions(sessions), [tabs, sessions]);

  return [tabs, useObservable(tabs.state)];
}
