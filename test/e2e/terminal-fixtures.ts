import { test as base } from './support';
import { TerminalPage } from './terminal-page';

export const test = base.extend<{ terminal: TerminalPage }>({
  computer: async ({ startComputer }, use) => use(await startComputer()),
  terminal: async ({ computer, phone }, use) =>
    use(await TerminalPage.open(phone, computer.name)),
});
