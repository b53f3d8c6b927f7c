export const settingsStrings = {
  'settings.title': 'Settings',
  'settings.account': 'Account',
  'settings.app': 'App',
  'settings.deviceName': 'Device name',
  'settings.appearance': 'Appearance',
  'settings.appearance.system': 'System',
  'settings.appearance.light': 'Light',
  'settings.appearance.dark': 'Dark',
  'settings.searchEngine': 'Search engine',
  'settings.searchEngine.unset': 'Not set',
  'settings.clearHistory': 'Clear browsing history',
  'settings.about': 'About',

  'settings.email.confirmed': 'Email confirmed',
  'settings.email.unconfirmed': 'Email not confirmed',
  'settings.email.title': 'Confirm your email',
  'settings.email.explanation':
    'Your hub will send a six-digit code to {{email}}. Enter it here to show that the address is yours.',
  'settings.email.confirm': 'Confirm email',

  'settings.hub': 'Hub',
  'settings.hub.explanation':
    'Your account lives on this hub. To use another one, enter its address and test it.',
  'settings.hub.switch': 'Switch to this hub',
  'settings.hub.confirmTitle': 'Switch to {{hub}}?',
  'settings.hub.confirmMessage':
    'You’ll be signed out, and this phone’s open tabs, website sign-ins and saved lists will be cleared. Your account stays on {{hub}}.',
  'settings.hub.confirm': 'Sign out and switch',

  'settings.proof.password': 'Current password',
  'settings.proof.useCode': 'Email me a code instead',
  'settings.proof.codeSent': 'Enter the code sent to {{email}}.',

  'settings.password.change': 'Change password',
  'settings.password.set': 'Set a password',
  'settings.password.explanation':
    'This signs out every other device, including your computers.',
  'settings.password.new': 'New password',
  'settings.password.save': 'Save password',
  'settings.password.saved': 'Password saved',

  'settings.signOut': 'Sign out',
  'settings.signOut.title': 'Sign out of this phone?',
  'settings.signOut.message':
    'Its open tabs, website sign-ins and saved lists will be cleared. Your bookmarks, history and jobs stay on your hub.',
  'settings.deleteDevice': 'Delete this device',
  'settings.deleteDevice.title': 'Delete {{name}}?',
  'settings.deleteDevice.message':
    'This phone will be signed out and removed from your account, with its tabs and its Continue item. Your bookmarks, history and jobs stay.',
  'settings.deleteDevice.confirm': 'Delete device',
  'settings.deleteAccount': 'Delete account',
  'settings.deleteAccount.warning': 'This can’t be undone',
  'settings.deleteAccount.message':
    'The hub will erase {{email}} with its devices, jobs, bookmarks, history and tabs. Files on your devices are not touched.',
  'settings.deleteAccount.confirm': 'Delete my account',

  'about.versions': 'Versions',
  'about.app': 'App',
  'about.protocol': 'Protocol',
  'about.unknown': 'Unknown',
  'about.legal': 'Legal',
  'about.licences': 'Open-source licences',
  'about.searchLicences': 'Search packages',
  'about.packages': 'Packages',
  'about.privacy':
    'Reachdeck contacts only your hub and the pages you open. Your hub stores your email, devices, jobs, bookmarks, tabs and browsing history.',
} as const;
