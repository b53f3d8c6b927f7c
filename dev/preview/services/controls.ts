/** Each stand-in adds its controls to this interface by declaration merging. */
declare global {
  interface PreviewControls {
    setForeground(isForeground: boolean): void;
    /** Sets what `useWindowDimensions` reports. It does not enlarge any text. */
    setFontScale(fontScale: number): void;
  }

  interface Window {
    /** Lets end-to-end tests and the browser console act as the phone's system. */
    preview: PreviewControls;
  }
}

export function exposeControls(controls: Partial<PreviewControls>): void {
  window.preview = { ...window.preview, ...controls };
}
