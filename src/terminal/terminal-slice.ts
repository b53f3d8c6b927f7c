import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

import { clamp } from '../utils/math';

export const DEFAULT_FONT_SIZE = 12;
export const MIN_FONT_SIZE = 6;
export const MAX_FONT_SIZE = 28;

export type InputMode = 'live' | 'compose';

export interface Snippet {
  id: string;
  name: string;
  command: string;
}

interface TerminalState {
  /** Null follows the system's text size. */
  fontSize: number | null;
  inputMode: InputMode;
  snippets: Snippet[];
}

const initialState: TerminalState = {
  fontSize: null,
  inputMode: 'live',
  snippets: [],
};

export function clampFontSize(fontSize: number): number {
  return clamp(Math.round(fontSize), MIN_FONT_SIZE, MAX_FONT_SIZE);
}

export const terminalSlice = createSlice({
  name: 'terminal',
  initialState,
  reducers: {
    setFontSize(state, { payload }: PayloadAction<number>) {
      state.fontSize = clampFontSize(payload);
    },
    setInputMode(state, { payload }: PayloadAction<InputMode>) {
      state.inputMode = payload;
    },
    saveSnippet(state, { payload }: PayloadAction<Snippet>) {
      const index = state.snippets.findIndex(({ id }) => id === payload.id);
      state.snippets[index === -1 ? state.snippets.length : index] = payload;
    },
    deleteSnippet(state, { payload }: PayloadAction<string>) {
      state.snippets = state.snippets.filter(({ id }) => id !== payload);
    },
  },
});

export const { setFontSize, setInputMode, saveSnippet, deleteSnippet } =
  terminalSlice.actions;
