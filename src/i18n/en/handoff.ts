export const handoffStrings = {
  'handoff.continueFrom': 'Continue from {{device}}:',
  'handoff.terminal': 'Terminal',
  'handoff.namedTerminal': 'Terminal · {{title}}',
  'handoff.deviceRemoved':
    'This is gone: its device was removed from your account.',
  'handoff.unavailable': 'Can’t continue on {{device}}: {{reason}}',
} as const;
