export const devicesStrings = {
  'devices.title': 'Devices',
  'devices.defaultName': 'My phone',
  'devices.computers': 'Computers',
  'devices.phones': 'Other phones',
  'devices.thisPhone': 'This phone',
  'devices.loadFailed': 'Couldn’t load your devices',
  'devices.loadFailedDetail': 'Check your connection and try again.',
  'devices.empty.title': 'No computers yet',
  'devices.empty.message': 'Install the desktop client on a computer to add it',
  'devices.empty.action': 'Show me how',

  'devices.reachable': 'Be reachable',
  'devices.reachable.online': 'Online while the app is open',
  'devices.reachable.off': 'Your other devices see it as offline',
  'devices.reachable.connecting': 'Connecting…',
  'devices.reachable.offline': 'Not connected to the hub',

  'devices.status.online': 'Online · {{platform}}',
  'devices.status.wasOnline': 'Was online · {{platform}}',
  'devices.status.lastSeen': 'Last seen {{time}} · {{platform}}',
  'devices.status.latency': '{{status}} · {{latencyMs}} ms',

  'devices.action.screen': 'Screen',
  'devices.action.terminal': 'Terminal',
  'devices.action.files': 'Files',
  'devices.action.agent': 'Agent',
  'devices.action.runAgent': 'Run Agent',
  'devices.action.label': '{{action}} on {{name}}',
  'devices.detail.control_one': 'View and control',
  'devices.detail.control_other': 'View and control · {{count}} displays',
  'devices.detail.viewOnly': 'View only. {{reason}}',
  'devices.detail.terminal': 'New session',
  'devices.detail.wholeDisk': 'Whole disk',
  'devices.detail.sharedFolders': 'Shared folders',
  'devices.detail.agent': 'Give it a job and watch each step',
  'devices.detail.offline': 'Bring it online',
  'devices.detail.offline.computer':
    'Wake it, check its connection, and make sure that “reachdeck serve” is running.',
  'devices.detail.offline.phone':
    'Open Reachdeck on it, with “Be reachable” on.',
  'devices.detail.title': 'Device',
  'devices.detail.removedMessage': 'It is no longer on your account.',
  'devices.detail.backToDevices': 'Back to Devices',

  'devices.reason.offline': 'You’re offline',
  'devices.reason.connecting': 'Connecting to the hub…',
  'devices.reason.deviceOffline': 'This device is offline',
  'devices.reason.removed': 'This device was removed',
  'devices.reason.unsupported': 'This device doesn’t offer it',
  'devices.reason.phoneControl': 'Phone screens are view-only',
  'devices.reason.phoneTerminal': 'Phones have no terminal',
  'devices.reason.phoneAgent': 'Agents run on computers only',

  'devices.rename.action': 'Rename',
  'devices.rename.title': 'Rename device',
  'devices.rename.field': 'Device name',
  'devices.rename.invalid': 'Use 1 to {{maxLength}} characters',
  'devices.remove.action': 'Remove device',
  'devices.remove.detail': 'Signs it out at once',
  'devices.remove.title': 'Remove {{name}}?',
  'devices.remove.message':
    'It is signed out at once, and its browser tabs and Continue items are deleted. Files on the device stay where they are.',
  'devices.remove.done': '{{name}} was removed',

  'devices.add.title': 'Add a computer',
  'devices.add.intro':
    'Run these in a terminal on the computer. It needs Python 3.11 or later and pipx.',
  'devices.add.introWindows':
    'Run these in PowerShell on the computer. It needs Python 3.11 or later and pipx.',
  'devices.add.install': 'Install, from a clone of Reachdeck',
  'devices.add.login': 'Sign in to your hub',
  'devices.add.serve': 'Start it, and leave it running',
  'devices.add.status': 'Check its permissions',
  'devices.add.status.macos':
    'Allow Screen Recording and Accessibility in System Settings > Privacy & Security, then start it again. Protected folders also need Full Disk Access.',
  'devices.add.status.windows':
    'Windows asks for none. Its sign-in screen and administrator prompts can’t be shown.',
  'devices.add.status.linux':
    'X11 asks for none. On Wayland, choose your displays in the dialog, allow remote interaction, and let it remember.',
  'devices.add.startAtLogin': 'Start it at login',
  'devices.add.startAtLogin.macos':
    'Stop it with Ctrl-C, then run this once. Allow both permissions again, this time for Python, and log in to the Mac again.',
  'devices.add.startAtLogin.windows':
    'Stop it with Ctrl-C, then run this once. It adds a logon task.',
  'devices.add.startAtLogin.linux':
    'Stop it with Ctrl-C, then run this once. It adds a systemd user unit. For a server, Xfce or i3, see docs/desktop-client.md in the clone.',
  'devices.add.copy': 'Copy command {{number}}',
  'devices.add.waiting': 'It then appears in Devices.',

  'devices.signInNotice.title': 'New sign-in on {{name}}',
  'devices.signInNotice.unnamed': 'New sign-in to your account',
  'devices.signInNotice.detail':
    '{{time}}. Not you? Change your password in Settings.',
} as const;
