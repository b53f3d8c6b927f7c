import uuid from 'react-native-uuid';

import type { Schemas } from '../api/types';
import { ObservableValue } from '../utils/emitter';
import type { TerminalAddress } from './terminal-channel';
import type { TerminalViewer } from './terminal-viewer';

export interface TerminalTab {
  id: string;
  session: Schemas['TerminalSession'] | null;
  /** Null until the tab is first shown. It then keeps its text, also after the shell has gone. */
  viewer: TerminalViewer | null;
}

export interface TabsState {
  tabs: TerminalTab[];
  activeId: string | null;
}

/** The tabs of one computer: its listed terminals, and those that were shown here. */
export class TerminalTabs {
  readonly state = new ObservableValue<TabsState>({ tabs: [], activeId: null });
  /** A list that was requested before a tab closed may still name it. */
  private readonly removedIds = new Set<string>();

  constructor(
    private readonly deviceId: string,
    private readonly createViewer: (address: TerminalAddress) => TerminalViewer,
  ) {}

  get hasStalledInput(): boolean {
    return this.state
      .get()
      .tabs.some(tab => tab.viewer?.channel.hasStalledInput);
  }

  createTab(workingDirectory?: string): void {
    this.showTab({
      deviceId: this.deviceId,
      terminalId: uuid.v4(),
      create: true,
      workingDirectory,
    });
  }

  selectTab(terminalId: string): void {
    this.showTab({ deviceId: this.deviceId, terminalId, create: false });
  }

  /** Removes a tab without ending its shell, and shows a neighbour if it was active. */
  removeTab(terminalId: string): void {
    const { tabs, activeId } = this.state.get();
    const index = tabs.findIndex(tab => tab.id === terminalId);
    const remaining = tabs.filter(tab => tab.id !== terminalId);
    const neighbour = remaining[Math.max(index - 1, 0)];
    this.removedIds.add(terminalId);
    this.state.set({
      tabs: remaining,
      activeId: activeId === terminalId ? null : activeId,
    });
    if (activeId === terminalId && neighbour) {
      this.selectTab(neighbour.id);
    }
    tabs[index]?.viewer?.dispose();
  }

  mergeSessions(sessions: Schemas['TerminalSession'][]): void {
    const { tabs, activeId } = this.state.get();
    const listedTabs = sessions
      .filter(({ id }) => !this.removedIds.has(id))
      .map(session => {
        const tab = tabs.find(({ id }) => id === session.id);
        // The active tab's stream is more recent than any list.
        const latest =
          (session.id === activeId && tab?.viewer?.session.get()) || session;
        return { id: session.id, viewer: tab?.viewer ?? null, session: latest };
      });
    const unlistedTabs = tabs.filter(
      tab => tab.viewer && !sessions.some(({ id }) => id === tab.id),
    );
    this.state.set({
      tabs: [...listedTabs, ...unlistedTabs].sort(compareTabs),
      activeId,
    });
  }

  dispose(): void {
    this.state.get().tabs.forEach(tab => tab.viewer?.dispose());
    this.state.set({ tabs: [], activeId: null });
  }

  private showTab(address: TerminalAddress): void {
    const id = address.terminalId;
    const { tabs } = this.state.get();
    const existing = tabs.find(tab => tab.id === id);
    if (!existing) {
      this.state.set({
        tabs: [...tabs, { id, session: null, viewer: null }],
        activeId: id,
      });
    }
    if (!existing?.viewer) {
      const viewer = this.createViewer(address);
      viewer.session.subscribe(session => this.updateTab(id, { session }));
      this.updateTab(id, { viewer });
    }
    this.state.set({ ...this.state.get(), activeId: id });
  }

  private updateTab(id: string, changes: Partial<TerminalTab>): void {
    const { tabs, activeId } = this.state.get();
    this.state.set({
      tabs: tabs.map(tab => (tab.id === id ? { ...tab, ...changes } : tab)),
      activeId,
    });
  }
}

/** Oldest first. A tab whose shell has not started yet is last. */
function compareTabs(first: TerminalTab, second: TerminalTab): number {
  const getTime = ({ session }: TerminalTab): number =>
    session ? Date.parse(session.createdAt) : Number.MAX_SAFE_INTEGER;
  return getTime(first) - getTime(second);
}
