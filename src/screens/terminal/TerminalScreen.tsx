import type { ReactElement } from 'react';

import { Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { DarkScope } from '../../theme';
import { TerminalWorkspace } from './components/TerminalWorkspace';
import { useTerminalTabs } from './hooks/useTerminalTabs';

export function TerminalScreen({
  route: { params },
}: ScreenProps<'Terminal'>): ReactElement {
  return (
    <DarkScope>
      <Screen scroll={false} background="terminal" showBanners={false}>
        <ComputerTerminals key={params.deviceId} params={params} />
      </Screen>
    </DarkScope>
  );
}

interface ComputerTerminalsProps {
  params: ScreenProps<'Terminal'>['route']['params'];
}

function ComputerTerminals({
  params,
}: ComputerTerminalsProps): ReactElement | null {
  const [tabs, state] = useTerminalTabs(params);
  const viewer = state.tabs.find(({ id }) => id === state.activeId)?.viewer;
  return viewer ? (
    <TerminalWorkspace tabs={tabs} state={state} viewer={viewer} />
  ) : null;
}
