import { Dimensions } from 'react-native';

const SCALED_PROPERTIES = ['fontSize', 'lineHeight'];
const TEXT_SELECTOR = '[style*="font-size"]:not([style*="ionicons"], svg *)';

/** Multiplies inline font sizes as they are rendered. A scaled value is a `calc()` and is skipped. */
function applyFontScale(fontScale) {
  function scaleText() {
    for (const { style } of document.querySelectorAll(TEXT_SELECTOR)) {
      for (const property of SCALED_PROPERTIES) {
        if (style[property].endsWith('px')) {
          style[property] = `calc(${style[property]} * var(--font-scale))`;
        }
      }
    }
  }

  document.body.style.setProperty('--font-scale', fontScale);
  new MutationObserver(scaleText).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['style'],
  });
}

/** react-native-web reports a fontScale of 1, and refuses `Dimensions.set` in a browser. */
function reportFontScale(fontScale) {
  function assignFontScale() {
    Dimensions.get('window').fontScale = fontScale;
  }
  assignFontScale();
  Dimensions.addEventListener('change', assignFontScale);
}

/** Gives the page what a phone's system provides: font scale, safe areas and text alignment. */
export function simulateNativeLayout({ fontScale, insets }) {
  applyFontScale(fontScale);
  reportFontScale(fontScale);

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    /* react-native-safe-area-context measures the padding of this element. */
    [style*="safe-area-inset-top"] { padding: ${insets.top}px 0 ${insets.bottom}px !important; }
    /* On a phone, 'left' and 'right' mean start and end for a Text, but not for a TextInput. */
    [style*="text-align: left"]:not(input, textarea) { text-align: start !important; }
    [style*="text-align: right"]:not(input, textarea) { text-align: end !important; }
    /* Yoga lets a Text shrink below the width of its longest word. */
    [style*="font-size"]:not([style*="ionicons"]) { min-width: 0; }
    /* In a browser the slider's 'inverted' prop reverses the value, but not the drawing. */
    [dir="rtl"] [data-testid^="slider-"] { direction: rtl; }
    input, textarea { outline: none; }
    * { scrollbar-width: none; }
  `);
  document.adoptedStyleSheets.push(styleSheet);
}
