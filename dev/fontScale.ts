import { Dimensions } from 'react-native';

declare global {
  /** Set by the screenshot tests. */
  var fernpayFontScale: number | undefined;
}

// react-native-web always reports a fontScale of 1. This listener runs before those of the app.
Dimensions.addEventListener('change', ({ window }) => {
  window.fontScale = globalThis.fernpayFontScale ?? 1;
});
