@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
  -webkit-tap-highlight-color: transparent;

  @media (height < 700px) {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  user-select: none;
  touch-action: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > [style*='safe-area-inset'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A phone draws no focus ring around a text field, and no permanent scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* The status bar and the home indicator show where content must not be. */
.phone::before,
.phone::after {
  position: fixed;
  z-index: 100000;
  color: light-dark(#111, #fff);
  pointer-events: none;
}

.phone::before {
  content: '9:41';
  top: 0;
  left: 10%;
  font: 15px / var(--inset-top) Inter-SemiBold;
}

.phone::after {
  content: '';
  bottom: calc(var(--inset-bottom) - 26px);
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.desktop {
  background: light-dark(#d8d7cf, #060908);

  & iframe {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin: auto;
    border: 8px solid #222;
    border-radius: 44px;
  }
}

.share-sheet {
  width: auto;
  max-width: none;
  margin: auto 0 0;
  padding: 8px 24px calc(var(--inset-bottom) + 16px);
  border: 0;
  border-radius: 16px 16px 0 0;
  font: 16px Inter-Regular;
  overflow-wrap: anywhere;

  & :is(a, button) {
    display: inline-block;
    margin-right: 12px;
    padding: 14px 24px;
    border: 0;
    border-radius: 12px;
    background: #8883;
    color: inherit;
    font: inherit;
    text-decoration: none;
  }
}
