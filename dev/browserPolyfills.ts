import { Appearance, Platform } from 'react-native';

if (Platform.OS === 'web') {
  // react-native-web does not implement setColorScheme.
  Appearance.setColorScheme = (scheme) => {
    document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
  };

  // A phone is narrow, and its text inputs have no focus outline of their own.
  const style = document.createElement('style');
  style.textContent = `
    #root, [role='dialog'] { max-width: 430px; margin: 0 auto; }
    input, textarea { outline: none; }
  `;
  document.head.append(style);
}
