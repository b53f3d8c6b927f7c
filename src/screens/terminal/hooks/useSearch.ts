import { useEffect, useState } from 'react';

import type { CellRange } from '../../../terminal/grid';
import { findMatches } from '../../../terminal/search';
import type { TerminalViewer } from '../../../terminal/terminal-viewer';

export interface Search {
  query: string;
  /** Newest first. Null until the first search for `query` has run. */
  matches: CellRange[] | null;
  index: number;
  setQuery(query: string): void;
  /** Moves to an older match for 1, and to a newer one for -1. */
  step(direction: 1 | -1): void;
}

/** A search reads the whole scrollback, so it waits for a pause in typing. */
const SEARCH_DELAY_MS = 150;

export function useSearch(viewer: TerminalViewer, isOpen: boolean): Search {
  const [query, setQuery] = useState('');
  const [result, setResult] = useState<{
    matches: CellRange[];
    index: number;
  } | null>(null);

  useEffect(() => {
    if (!isOpen || query === '') {
      return;
    }
    const { emulator } = viewer;
    let { cols } = emulator.size;
    const runSearch = (): void =>
      setResult({ matches: findMatches(emulator, query), index: 0 });
    const timer = setTimeout(runSearch, SEARCH_DELAY_MS);
    const unsubscribe = viewer.changes.subscribe(() => {
      // A reflow moves every match.
      if (emulator.size.cols !== cols) {
        cols = emulator.size.cols;
        runSearch();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
      setResult(null);
    };
  }, [viewer, isOpen, query]);

  return {
    query,
    matches: result?.matches ?? null,
    index: result?.index ?? 0,
    setQuery,
    step(direction) {
      if (result && result.matches.length > 0) {
        const { matches, index } = result;
        setResult({
          matches,
          index: (index + direction + matches.length) % matches.length,
        });
      }
    },
  };
}
