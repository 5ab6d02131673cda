import type { Page } from '@playwright/test';

import { SERVER_URL } from './addresses';
import { getButton, getText } from './app';
import { expectAccessibleControls } from './controls';
import { emulateFontScale } from './fontScale';

export const LONG_NAME = 'Oluwadamilaremilekunayo Nguyễn-Featherstonehaugh';

const OUTPUT_DIRECTORY = 'screenshots';
const PHONE_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const LAYOUT_FRAME_COUNT = 6;
const LARGE_FONT_SCALE = 2;

/** Counts frames and not time, so that a busy machine waits longer. */
async function waitForLayout(page: Page) {
  for (let frameIndex = 0; frameIndex < LAYOUT_FRAME_COUNT; frameIndex++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

async function captureThemes(page: Page, fileStem: string, fullPage = false) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The consoles read the colour scheme only when a page loads.
    await page.evaluate(
      (isDark) => document.documentElement.classList.toggle('dark', isDark),
      colorScheme === 'dark',
    );
    await waitForLayout(page);
    await page.screenshot({
      path: `${OUTPUT_DIRECTORY}/${fileStem}-${colorScheme}.png`,
      fullPage,
      animations: 'disabled',
    });
  }
}

async function captureLargeText(page: Page, name: string) {
  await emulateFontScale(page, LARGE_FONT_SCALE);
  await waitForLayout(page);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-large-text.png` });
  await emulateFontScale(page, 1);
}

/**
 * Captures the current state of the app in both themes and sizes and with text at 200%, and checks
 * its controls. `name` is "feature/state".
 */
export async function captureScreen(page: Page, name: string) {
  for (const viewport of PHONE_VIEWPORTS) {
    await page.setViewportSize(viewport);
    // In react-native-web, a component that is still rendering misses a change of colour scheme.
    await waitForLayout(page);
    await captureThemes(page, `${name}-${viewport.width}`);
    await expectAccessibleControls(page, `${name}-${viewport.width}`);
  }
  await captureLargeText(page, name);
}

export async function captureConsolePage(page: Page, name: string) {
  await page.waitForLoadState();
  await captureThemes(page, name, true);
}

/** Captures the loading, error, content and offline states of the screen at `link`. */
export async function captureQueryStates(
  page: Page,
  name: string,
  { link, apiPath }: { link: string; apiPath: string },
) {
  const isApiRequest = (url: URL) => url.origin === SERVER_URL && url.pathname === apiPath;
  const skeleton = page.getByRole('progressbar', { name: 'Loading' }).first();

  await page.route(isApiRequest, () => {});
  await openWithoutCache(page, link);
  await skeleton.waitFor();
  await captureScreen(page, `${name}-loading`);

  await page.route(isApiRequest, (route) => route.abort());
  await openWithoutCache(page, link);
  await getButton(page, 'Try again').first().waitFor();
  await captureScreen(page, `${name}-error`);

  await page.unroute(isApiRequest);
  await Promise.all([
    page.waitForResponse((response) => isApiRequest(new URL(response.url()))),
    openWithoutCache(page, link),
  ]);
  await skeleton.waitFor({ state: 'hidden' });
  await captureScreen(page, name);

  await page.context().setOffline(true);
  await getText(page, /You’re offline/)
    .first()
    .waitFor();
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}

async function openWithoutCache(page: Page, link: string) {
  // The app is unloaded first, so that it cannot write its cache again.
  await page.goto('/metadata.json');
  await page.evaluate(() => {
    Object.keys(localStorage)
      .filter((key) => key.startsWith('queryCache.'))
      .forEach((key) => localStorage.removeItem(key));
  });
  await page.goto(link);
}
