import { test } from '../support/phone';

test('preview page', async ({ phone, page }) => {
  await page.setViewportSize({ width: 1000, height: 940 });
  await page.goto('/');
  await page
    .frameLocator('iframe')
    .getByTestId('key-q')
    .waitFor({ timeout: 90_000 });
  await page.keyboard.type('jintianwanshangchishenme');
  await phone.saveScreenshot('preview/page');
});
