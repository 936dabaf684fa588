@font-face {
  font-family: PretendardStd-Regular;
  src: url('../../src/assets/fonts/PretendardStd-Regular.ttf');
}

@font-face {
  font-family: PretendardStd-Medium;
  src: url('../../src/assets/fonts/PretendardStd-Medium.ttf');
}

@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('../../src/assets/fonts/PretendardStd-SemiBold.ttf');
}

@font-face {
  font-family: PretendardStd-Bold;
  src: url('../../src/assets/fonts/PretendardStd-Bold.ttf');
}

@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../../src/assets/fonts/JetBrainsMono-Regular.ttf');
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
}

/* A phone draws no focus ring around a text input. */
input,
textarea {
  outline: none;
}

/* Otherwise the browser scrolls instead of passing a touch drag to the gesture handler. */
[data-testid^='drag-handle'] {
  touch-action: none;
}

/* react-native-web ignores a Switch's thumbColor while it is on, and paints the thumb teal. */
div:has(> input[role='switch']) > [style*='rgb(0, 150, 136)'] {
  background-color: #fff !important;
}
