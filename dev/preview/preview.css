@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: flex;
  height: 100vh;
  margin: 0;
  align-items: center;
  justify-content: center;
  gap: 40px;
  overflow: hidden;
  background: #dde5e8;
  color: #1a2b32;
  font:
    14px/20px Roboto,
    sans-serif;
}

#app {
  position: relative;
  display: flex;
  width: 100%;
  height: 100%;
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

#panel {
  display: none;
}

@media (min-width: 1000px) {
  #app {
    width: 390px;
    height: min(844px, 96vh);
    border-radius: 32px;
    box-shadow: 0 16px 48px rgb(13 23 27 / 20%);
  }
  #panel {
    display: block;
    width: 320px;
    height: min(844px, 96vh);
    overflow-y: auto;
  }
}

#panel section {
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: white;
  overflow-wrap: anywhere;
}
#panel h2 {
  margin: 0;
  font-size: 16px;
  font-weight: 500;
}
#panel p {
  margin: 8px 0 0;
}
#panel code {
  color: #005f73;
  font-size: 16px;
  font-weight: 700;
  user-select: all;
}
