import type { Schemas } from '../api/types';

/** The running program with its arguments, or else the directory. */
export function getSessionTitle(session: Schemas['TerminalSession']): string {
  return session.command ?? session.displayDirectory;
}

const MAX_TAB_DIRECTORY_LENGTH = 18;

/** A short title: the running program's name, or else the end of the directory. */
export function getTabTitle({
  command,
  displayDirectory,
}: Schemas['TerminalSession']): string {
  if (command) {
    return command.split(' ')[0];
  }
  return displayDirectory.length > MAX_TAB_DIRECTORY_LENGTH
    ? displayDirectory.replace(/^.*[/\\]/, '')
    : displayDirectory;
}
