/**
 * Font families of the bundled JetBrains Mono NL. Each name is both the
 * PostScript name (iOS) and the file name (Android), so select a face by
 * `fontFamily` and leave `fontWeight` and `fontStyle` unset.
 */
export const MONOSPACE_FONTS = {
  regular: 'JetBrainsMonoNL-Regular',
  bold: 'JetBrainsMonoNL-Bold',
  italic: 'JetBrainsMonoNL-Italic',
  boldItalic: 'JetBrainsMonoNL-BoldItalic',
};

/** The advance width of every glyph, as a fraction of the font size. */
export const MONOSPACE_WIDTH_RATIO = 0.6;
