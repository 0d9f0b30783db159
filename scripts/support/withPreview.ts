import { chromium, type Browser } from '@playwright/test';
import { startPreviewServer } from '../../dev/server/startPreviewServer';
import { findChromium } from '../../e2e/support/findChromium';

/** Runs `measure` with Chromium and the preview at `PREVIEW_URL`, or else a preview of its own on a free port. */
export async function withPreview<Result>(
  measure: (preview: { browser: Browser; address: string }) => Promise<Result>,
): Promise<Result> {
  const runningAddress = process.env.PREVIEW_URL;
  const server = runningAddress
    ? { address: runningAddress, close() {} }
    : await startPreviewServer(0);
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    return await measure({ browser, address: server.address });
  } finally {
    await browser.close();
    server.close();
  }
}
