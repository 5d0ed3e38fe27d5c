// The browser build of react-native-svg sets the valid SVG attribute transform-origin, whose
// spelling React reports as an error in development.
const logError = console.error;

console.error = (...args) => {
  if (args[1] !== 'transform-origin') {
    logError(...args);
  }
};
