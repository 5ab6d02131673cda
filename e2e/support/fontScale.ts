import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: TextProps | null;
}

/**
 * Runs in the page. react-native-web drops the scaling props of a text before they reach the DOM,
 * so they are read from React's tree.
 */
function scaleTexts(elements: HTMLElement[], fontScale: number) {
  function getMaxScale(element: HTMLElement): number {
    let fiber: ReactFiber | null = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    for (; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) {
        return 1;
      }
      if (maxFontSizeMultiplier) {
        return maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  // An animation overrides the sizes without touching the inline styles that React owns.
  document
    .getAnimations()
    .filter(({ id }) => id === 'fontScale')
    .forEach((animation) => animation.cancel());
  if (fontScale === 1) {
    return;
  }
  // All sizes are read before any is changed, since a nested text inherits its size.
  const scaledTexts = elements.map((element) => {
    const scale = Math.min(fontScale, getMaxScale(element));
    const { fontSize, lineHeight } = getComputedStyle(element);
    const keyframe = {
      fontSize: `calc(${fontSize} * ${scale})`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`,
    };
    return { element, keyframe };
  });
  for (const { element, keyframe } of scaledTexts) {
    element.animate(keyframe, { id: 'fontScale', fill: 'forwards' });
  }
}

/** Emulates the phone's text size setting for the texts that are mounted now. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.evaluate((fernpayFontScale) => {
    Object.assign(globalThis, { fernpayFontScale });
    visualViewport?.dispatchEvent(new Event('resize'));
    return new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));
  }, fontScale);
  await page.locator('[dir="auto"], [dir="auto"] span').evaluateAll(scaleTexts, fontScale);
}
