import type { DevicePlatform, ScreenModifier } from './screen-types';

export type ShortcutName =
  | 'copy'
  | 'paste'
  | 'cut'
  | 'undo'
  | 'redo'
  | 'selectAll'
  | 'save'
  | 'find'
  | 'newTab'
  | 'closeTab'
  | 'switchApp'
  | 'closeWindow'
  | 'quitApp'
  | 'spotlight'
  | 'missionControl'
  | 'forceQuit'
  | 'startMenu'
  | 'showDesktop'
  | 'taskManager'
  | 'launcher'
  | 'terminalPaste';

export interface Shortcut {
  name: ShortcutName;
  modifiers: ScreenModifier[];
  key: string;
}

function createEditingShortcuts(
  primary: ScreenModifier,
  redo: Omit<Shortcut, 'name'>,
): Shortcut[] {
  const modifiers = [primary];
  return [
    { name: 'copy', modifiers, key: 'c' },
    { name: 'paste', modifiers, key: 'v' },
    { name: 'cut', modifiers, key: 'x' },
    { name: 'selectAll', modifiers, key: 'a' },
    { name: 'undo', modifiers, key: 'z' },
    { name: 'redo', ...redo },
    { name: 'save', modifiers, key: 's' },
    { name: 'find', modifiers, key: 'f' },
    { name: 'newTab', modifiers, key: 't' },
    { name: 'closeTab', modifiers, key: 'w' },
  ];
}

const PC_WINDOW_SHORTCUTS: Shortcut[] = [
  { name: 'switchApp', modifiers: ['Alt'], key: 'Tab' },
  { name: 'closeWindow', modifiers: ['Alt'], key: 'F4' },
  { name: 'showDesktop', modifiers: ['Meta'], key: 'd' },
];

export function getShortcuts(platform: DevicePlatform): Shortcut[] {
  switch (platform) {
    case 'macos':
      return [
        ...createEditingShortcuts('Meta', {
          modifiers: ['Shift', 'Meta'],
          key: 'z',
        }),
        { name: 'switchApp', modifiers: ['Meta'], key: 'Tab' },
        { name: 'quitApp', modifiers: ['Meta'], key: 'q' },
        { name: 'spotlight', modifiers: ['Meta'], key: ' ' },
        { name: 'missionControl', modifiers: ['Control'], key: 'ArrowUp' },
        { name: 'forceQuit', modifiers: ['Alt', 'Meta'], key: 'Escape' },
      ];
    case 'windows':
      return [
        ...createEditingShortcuts('Control', {
          modifiers: ['Control'],
          key: 'y',
        }),
        ...PC_WINDOW_SHORTCUTS,
        { name: 'startMenu', modifiers: [], key: 'Meta' },
        { name: 'taskManager', modifiers: ['Control', 'Shift'], key: 'Escape' },
      ];
    default:
      return [
        ...createEditingShortcuts('Control', {
          modifiers: ['Control', 'Shift'],
          key: 'z',
        }),
        ...PC_WINDOW_SHORTCUTS,
        { name: 'launcher', modifiers: [], key: 'Meta' },
        { name: 'terminalPaste', modifiers: ['Control', 'Shift'], key: 'v' },
      ];
  }
}

export function getPasteShortcut(platform: DevicePlatform): Shortcut {
  return {
    name: 'paste',
    modifiers: [platform === 'macos' ? 'Meta' : 'Control'],
    key: 'v',
  };
}
