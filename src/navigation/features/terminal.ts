import { OpenTerminalsSection } from '../../screens/terminal/OpenTerminalsSection';
import { TerminalScreen } from '../../screens/terminal/TerminalScreen';
import type { FeatureUi } from '../types';

export type TerminalParams = {
  /** Without `terminalId`, starts a shell in `workingDirectory` or in the home directory. */
  Terminal: {
    deviceId: string;
    terminalId?: string;
    workingDirectory?: string;
  };
};

export const terminalUi: FeatureUi = {
  fullScreenRoutes: [{ name: 'Terminal', getComponent: () => TerminalScreen }],
  DeviceSection: OpenTerminalsSection,
};
