import { Dimensions } from 'react-native';
import { textStyles } from '../../src/theme/textStyles.js';

// react-native-web drops allowFontScaling={false}, so these selectors list the text that has it:
// avatars, progress rings and swipe actions. Icons and tab labels match no text style.
const UNSCALED_TEXT = [
  '[aria-hidden="true"] > :only-child',
  'svg + div > *',
  '[data-testid="swipe-action"] > *',
].join();

/** Approximates a phone's text size setting. Call it before the screens of interest mount. */
export function scaleText(fontScale) {
  const scale = size => `${size * fontScale}px !important`;
  const textRules = Object.values(textStyles).map(
    ({ fontSize, lineHeight }) =>
      `#app [style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"]:not(${UNSCALED_TEXT}) {
        font-size: ${scale(fontSize)};
        line-height: ${scale(lineHeight)};
      }`,
  );
  const styleElement = document.createElement('style');
  styleElement.textContent = `
    ${textRules.join('\n')}
    #app :is(input, textarea) { font-size: ${scale(textStyles.bodyLarge.fontSize)}; }
    #app [role="searchbox"] { font-size: ${scale(textStyles.body.fontSize)}; }`;
  document.head.append(styleElement);
  Dimensions.get('window').fontScale = fontScale;
}
