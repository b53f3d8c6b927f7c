html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Native text fields and scroll views draw neither of these. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

@font-face {
  font-family: JetBrainsMonoNL-Regular;
  src: url('../../assets/fonts/JetBrainsMonoNL-Regular.ttf');
}

@font-face {
  font-family: JetBrainsMonoNL-Bold;
  src: url('../../assets/fonts/JetBrainsMonoNL-Bold.ttf');
}

@font-face {
  font-family: JetBrainsMonoNL-Italic;
  src: url('../../assets/fonts/JetBrainsMonoNL-Italic.ttf');
}

@font-face {
  font-family: JetBrainsMonoNL-BoldItalic;
  src: url('../../assets/fonts/JetBrainsMonoNL-BoldItalic.ttf');
}

/* A phone keeps the layout, and so the scroll position, of a screen that another one covers. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
