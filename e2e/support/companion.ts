import type { Page } from '@playwright/test';
import { expect } from './phone';

/** Waits until no transition moves the visible screen or sheet. */
export async function waitForTransition(page: Page) {
  const readPositions = () =>
    page.evaluate(() =>
      [...document.querySelectorAll('[role=heading]')]
        .map(heading => JSON.stringify(heading.getBoundingClientRect()))
        .join(),
    );
  await expect
    .poll(async () => {
      const positions = await readPositions();
      await page.waitForTimeout(200);
      return positions === (await readPositions());
    })
    .toBe(true);
}

export async function openTab(page: Page, tabName: string) {
  await page.getByRole('tab', { name: tabName, exact: true }).click();
}

/** Presses, in order, the first button whose name starts with each of `titles`. */
export async function pressButtons(page: Page, ...titles: string[]) {
  for (const title of titles) {
    const name = new RegExp(`^${title.replace(/[^\p{L}\d ]/gu, '.')}`);
    await page.getByRole('button', { name }).first().click();
    await waitForTransition(page);
  }
}

/** Makes every screen that reads today's date throw while it renders. */
export function breakClock(page: Page) {
  return page.evaluate(() => {
    const { appServices } = window.preview;
    appServices.scheduler = {
      ...appServices.scheduler,
      getTime() {
        throw new Error('breakClock: getTime is unavailable');
      },
    };
  });
}

export function damageDatabase(page: Page) {
  return page.evaluate(() =>
    window.preview.fileSystem.writeFile(
      '/group/shared.sqlite',
      new Uint8Array(4096).fill(7),
    ),
  );
}
