import { useState } from 'react';
import type { Tab } from '../../../browser/tabs-slice';

/** Each mounted WebView keeps its page in memory. */
export const MAX_MOUNTED_TAB_COUNT = 4;

/**
 * Returns the tabs most recently shown since launch that have a page, in the order of `tabs`.
 * A restored tab therefore loads only when the user selects it.
 */
export function useMountedTabs(
  tabs: Tab[],
  activeTab: Tab | undefined,
): (Tab & { url: string })[] {
  const [mountedIds, setMountedIds] = useState<string[]>([]);
  if (activeTab?.url && mountedIds[0] !== activeTab.id) {
    const otherIds = mountedIds.filter(
      id => id !== activeTab.id && tabs.some(tab => tab.id === id),
    );
    setMountedIds([activeTab.id, ...otherIds].slice(0, MAX_MOUNTED_TAB_COUNT));
  }
  return tabs.filter((tab): tab is Tab & { url: string } =>
    mountedIds.includes(tab.id),
  );
}
