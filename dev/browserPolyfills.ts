import { Appearance, Dimensions, Platform } from 'react-native';

declare global {
  /** The screenshot tests set this to emulate large text. */
  var fernpayFontScale: number | undefined;
}

if (Platform.OS === 'web') {
  // react-native-web does not implement setColorScheme.
  Appearance.setColorScheme = (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  };

  // react-native-web always reports a fontScale of 1. This listener runs before those of the app.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = globalThis.fernpayFontScale ?? 1;
  });

  // A phone is narrow, and its text inputs have no focus outline of their own.
  const style = document.createElement('style');
  style.textContent = `
    #root, [role='dialog'] { max-width: 430px; margin: 0 auto; }
    input, textarea { outline: none; }
  `;
  document.head.append(style);
}
