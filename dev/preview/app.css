@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  margin: 0;
  overflow: hidden;
}

#app {
  position: relative;
  display: flex;
  height: 100vh;
  overflow: hidden;
}

/* FlashList mounts every row while its screen has display: none. */
#app [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-safe-area-context measures this element. The padding gives it a phone's insets. */
body > div[style*='safe-area-inset'] {
  padding: 36px 0 20px !important;
}

/* A phone draws no focus ring around an input. The app marks the focused field itself. */
#app :is(input, textarea) {
  outline: none;
}
