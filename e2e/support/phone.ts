import {
  test as baseTest,
  expect,
  type CDPSession,
  type Locator,
  type Page,
} from '@playwright/test';
import type { PreviewControls } from '../../dev/preview/controls';

export { expect };

export type FieldName =
  'chat' | 'note' | 'search' | 'email' | 'url' | 'number' | 'password';

export interface TouchPoint {
  id?: number;
  x: number;
  y: number;
}

export interface OpenOptions extends Partial<PreviewControls> {
  width?: number;
  height?: number;
}

const KEY_IDS: Record<string, string> = {
  ' ': 'space',
  '\n': 'return',
  '\b': 'delete',
};

/** Drives the preview's phone page with real touch events. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly devTools: CDPSession,
  ) {}

  /** Starts the phone. Its disk keeps what an earlier `open` of the same test saved. */
  async open({ width = 390, height = 844, ...controls }: OpenOptions = {}) {
    await this.page.evaluate(() => window.preview?.saveData());
    await this.page.setViewportSize({ width, height });
    await this.page.goto(
      `/phone.html?${new URLSearchParams({ controls: JSON.stringify(controls) })}`,
    );
    await this.page.waitForFunction(() => window.preview !== undefined, null, {
      timeout: 90_000,
    });
  }

  /** Restarts the phone with its current controls and size. */
  async reload() {
    await this.hideKeyboard();
    const controls = await this.page.evaluate(() =>
      window.preview.controls.getState(),
    );
    await this.open({ ...controls, ...this.page.viewportSize() });
  }

  async setControls(controls: Partial<PreviewControls>) {
    if (controls.app) {
      await this.hideKeyboard();
    }
    await this.page.evaluate(
      patch => window.preview.controls.setState(patch),
      controls,
    );
  }

  /** Runs `write(storage, argument)` in the page on the companion app's storage, with the keyboard hidden. */
  async writeStorage(
    write: (storage: any, argument: any) => unknown,
    argument?: unknown,
  ) {
    await this.hideKeyboard();
    const storage = await this.page.evaluateHandle(() =>
      window.preview.openStorage(),
    );
    await storage.evaluate(write, argument);
  }

  getSystemEvents() {
    return this.page.evaluate(() => window.preview.systemLog.getState().events);
  }

  getHttpRequests() {
    return this.page.evaluate(() => window.preview.httpRequests);
  }

  /** The system keyboard, as opposed to a live preview inside the companion app. */
  get keyboard() {
    return this.page.getByTestId('keyboard-window');
  }

  getControl(testId: string) {
    return this.keyboard.getByTestId(testId);
  }

  getKey(keyId: string) {
    return this.getControl(`key-${keyId}`);
  }

  getField(name: FieldName) {
    return this.page.getByTestId(`field-${name}`);
  }

  /** Focuses a field of the sample host app, switching to that app first. */
  async focusField(name: FieldName) {
    await this.page.evaluate(() =>
      window.preview.controls.setState({ app: 'host' }),
    );
    const tab = this.page.getByTestId(
      `host-tab-${name === 'chat' || name === 'note' ? name : 'form'}`,
    );
    if ((await tab.getAttribute('aria-selected')) === 'false') {
      await tab.click();
    }
    await this.getField(name).focus();
    await expect(
      this.keyboard
        .or(this.page.getByTestId('system-keyboard'))
        .locator('visible=true'),
    ).toBeVisible();
    return this.getField(name);
  }

  async hideKeyboard() {
    await this.page.evaluate(() =>
      (document.activeElement as HTMLElement).blur(),
    );
    await expect(this.keyboard).toBeHidden();
  }

  /** Taps the key of each character; a space is Space, `\n` Return and `\b` Delete. */
  async typeKeys(keys: string) {
    for (const key of keys) {
      await this.tap(this.getKey(KEY_IDS[key] ?? key));
    }
  }

  async tapControls(...testIds: string[]) {
    for (const testId of testIds) {
      await this.tap(this.getControl(testId));
    }
  }

  async getCenter(target: Locator): Promise<TouchPoint> {
    await target.waitFor();
    const { x, y, width, height } = (await target.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** `touchStart` and `touchMove` list every finger that is down; `touchEnd` lists those that lift, or none for all. */
  async sendTouch(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    touchPoints: TouchPoint[] = [],
  ) {
    await this.devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Sends both events at once, so that a slow machine cannot stretch the tap into a long press. */
  async tap(target: Locator) {
    const center = await this.getCenter(target);
    await Promise.all([
      this.sendTouch('touchStart', [center]),
      this.sendTouch('touchEnd'),
    ]);
  }

  async hold(target: Locator, durationMs: number) {
    await this.sendTouch('touchStart', [await this.getCenter(target)]);
    await this.page.waitForTimeout(durationMs);
    await this.sendTouch('touchEnd');
  }

  async drag(target: Locator, offset: { x: number; y: number }, stepCount = 8) {
    const start = await this.getCenter(target);
    await this.sendTouch('touchStart', [start]);
    for (let step = 1; step <= stepCount; step += 1) {
      await this.sendTouch('touchMove', [
        {
          x: start.x + (offset.x * step) / stepCount,
          y: start.y + (offset.y * step) / stepCount,
        },
      ]);
    }
    await this.sendTouch('touchEnd');
  }

  /** Writes `e2e/screenshots/<name>.png`, of the page or of `target`. */
  async saveScreenshot(name: string, target: Page | Locator = this.page) {
    await target.screenshot({ path: `e2e/screenshots/${name}.png` });
  }
}

/** Every test fails on an uncaught exception in the page. */
export const test = baseTest.extend<{ phone: Phone }>({
  phone: async ({ page, context }, provideFixture) => {
    const pageErrors: string[] = [];
    page.on('pageerror', error =>
      pageErrors.push(error.stack ?? error.message),
    );
    await provideFixture(new Phone(page, await context.newCDPSession(page)));
    expect(pageErrors).toEqual([]);
  },
});
