import type { FeatureUi } from '../types';

export type TerminalParams = {
  Terminal: {
    deviceId: string;
    terminalId?: string;
    workingDirectory?: string;
  };
};

export const terminalUi: FeatureUi = {};
