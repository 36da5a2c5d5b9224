import { expect } from '@playwright/test';
import { dismissNotices, expectText, getText } from './actions';

export const OUTPUT_DIRECTORY = 'output/screenshots';
const LARGE_TEXT_SCALE = 1.3;

async function prepareCapture(page, expectedText) {
  await expectText(page, expectedText);
  await expect(getText(page, 'Loading…')).toBeHidden();
  await page.addStyleTag({ content: '#demo-bar { display: none }' });
  await dismissNotices(page);
}

async function saveScreenshot(page, fileName) {
  // The first screenshot waits for layout and images after a change of theme or size.
  await page.screenshot({ animations: 'disabled' });
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png`, animations: 'disabled' });
}

/** Saves the screen in both themes, once it shows `expectedText`. */
export async function captureScreen(page, name, expectedText) {
  await prepareCapture(page, expectedText);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${colorScheme}/${name}`);
  }
}

/** Saves the screen with its text enlarged, as the phone's text size setting would. */
export async function captureLargeText(page, name, expectedText) {
  await prepareCapture(page, expectedText);
  await page.addStyleTag({ content: `[dir="auto"], input, select { zoom: ${LARGE_TEXT_SCALE} }` });
  await saveScreenshot(page, `narrow/${name}`);
}
