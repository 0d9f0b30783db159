import { expect, test } from '../support/phone';

test('the computer’s keys type on the preview page', async ({ page }) => {
  await page.setViewportSize({ width: 1100, height: 940 });
  await page.goto('/');
  const phoneFrame = page.frameLocator('iframe');
  await expect(phoneFrame.getByTestId('key-q')).toBeVisible({
    timeout: 90_000,
  });

  await page.keyboard.type('jintianwanshangchishenme ');

  await expect(phoneFrame.getByTestId('field-chat')).toHaveValue(
    '今天晚上吃什么',
  );
});

test('the mouse types', async ({ phone, page }) => {
  await phone.open();
  const field = await phone.focusField('chat');

  for (const keyId of ['n', 'i', 'h', 'a', 'o', 'space']) {
    const { x, y } = await phone.getCenter(phone.getKey(keyId));
    await page.mouse.click(x, y);
  }

  await expect(field).toHaveValue('你好');
});

test('Return sends the chat message', async ({ phone, page }) => {
  await phone.open();
  await phone.focusField('chat');

  await phone.typeKeys('nihao \n');

  await expect(page.getByTestId('sent-message')).toHaveText('你好');
});

test('a selection learned without Full Access survives a reload', async ({
  phone,
}) => {
  await phone.open({ hasFullAccess: false });
  await phone.focusField('chat');
  await phone.typeKeys('shijie');
  const thirdCandidate = phone.getControl('candidate-2');
  const selectedText = await thirdCandidate.innerText();
  await phone.tap(thirdCandidate);

  await phone.reload();
  await phone.focusField('chat');
  await phone.typeKeys('shijie');

  await expect(phone.getControl('candidate-0')).toHaveText(selectedText);
});

test('iOS shows its own keyboard in a password field', async ({ phone }) => {
  await phone.open({ platform: 'ios' });

  await phone.focusField('password');

  await expect(phone.keyboard).toBeHidden();
});
