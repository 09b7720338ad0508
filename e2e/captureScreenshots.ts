import { URLS } from './support/environment';
import { defineSceneTests } from './support/scenes';

const PHONE_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const CONSOLE_VIEWPORTS = [
  { width: 1440, height: 900 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];

/** Lets maps and animations settle after a resize or a theme change. */
const SETTLE_DELAY_MS = 500;

defineSceneTests(async (page, name) => {
  const initialViewport = page.viewportSize();
  for (const viewport of page.url().startsWith(URLS.preview)
    ? PHONE_VIEWPORTS
    : CONSOLE_VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `screenshots/${name}-${viewport.width}-${colorScheme}.png` });
    }
  }
  await page.setViewportSize(initialViewport);
});
