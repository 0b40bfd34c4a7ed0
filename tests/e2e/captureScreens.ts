import { chromium } from '@playwright/test';
import { join } from 'node:path';
import { LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './support/browser';
import setUpPreview from './support/globalSetup';
import { launchPhone } from './support/phone';
import { SCREEN_STATES } from './support/screenStates';

const OUTPUT_DIRECTORY = 'build/screenshots';
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 440, height: 900 },
];
/** Longer than any animation in the app. */
const SETTLE_TIME_MS = 600;

const requestedNames = process.argv.slice(2);
const closePreview = await setUpPreview();
const browser = await chromium.launch(LAUNCH_OPTIONS);

async function captureState(
  name: string,
  viewport: (typeof VIEWPORTS)[number],
) {
  const page = await browser.newPage({
    ...PHONE_CONTEXT_OPTIONS,
    viewport,
    deviceScaleFactor: 2,
    baseURL: process.env.PREVIEW_URL,
  });
  await SCREEN_STATES[name](await launchPhone(page));
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({
      path: join(
        OUTPUT_DIRECTORY,
        `${name}.${viewport.width}.${colorScheme}.png`,
      ),
      style: '[aria-label="Dev panel"] { visibility: hidden }',
    });
  }
  await page.close();
}

try {
  for (const name of requestedNames.length > 0
    ? requestedNames
    : Object.keys(SCREEN_STATES)) {
    await Promise.all(VIEWPORTS.map(viewport => captureState(name, viewport)));
  }
  console.log(`Screenshots: ${OUTPUT_DIRECTORY}`);
} finally {
  await browser.close();
  await closePreview?.();
}
