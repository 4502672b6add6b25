@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../../assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: light-dark(#f2f2f6, #000);
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}
#root {
  display: flex;
}

:focus-visible {
  outline: 2px solid #3a82f7;
  outline-offset: -2px;
}
/* A field shows its focus through its label and caret. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}
option {
  background: Canvas;
  color: CanvasText;
}

/*
 * The navigator hides a covered screen with `display: none`. A list in it
 * would then measure its rows as 0 high and mount all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
/* This does the same, but restyles everything on the screen. */
@supports not (content-visibility: hidden) {
  [aria-hidden='true'][style*='display: none'] {
    visibility: hidden;
  }
}
