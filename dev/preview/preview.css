@import '../panel/panel.css';

@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

body {
  margin: 0;
  background: #f6f7f9;
  -webkit-font-smoothing: antialiased;
}

#phone {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 100dvh;
  overflow: clip;
}

#phone > * {
  min-height: 0;
}

/* A browser scrolls `overflow: hidden` ancestors to reveal a focused field, which would shift a sheet. A phone does not. */
#phone div:has([role='dialog']) {
  /* The sheet library sets its value inline. */
  overflow: clip !important;
}

.phone-frame {
  width: 390px;
  height: min(844px, 100dvh - 48px);
  margin: auto;
  border: 8px solid #16181d;
  border-radius: 28px;
  box-shadow: 0 24px 60px rgb(22 24 29 / 25%);
}
