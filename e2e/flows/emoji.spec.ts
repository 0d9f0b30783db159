import { expect, test, type Phone } from '../support/phone';

const LONG_PRESS_MS = 700;

function getButton(phone: Phone, name: string) {
  return phone.keyboard.getByRole('button', { name, exact: true });
}

async function openPanel(phone: Phone) {
  await phone.tapControls('shortcut-emoji');
}

async function selectTab(phone: Phone, name: string) {
  await phone.keyboard.getByRole('tab', { name }).click();
}

test.beforeEach(async ({ phone }) => {
  await phone.open();
  await openPanel(phone);
});

test('a typed emoji leads the panel after a restart', async ({ phone }) => {
  await selectTab(phone, 'Food and drink');
  await phone.tap(getButton(phone, '🍉'));
  await expect(phone.getField('chat')).toHaveValue('🍉');

  await phone.reload();
  await openPanel(phone);

  await expect(
    phone.getControl('emoji-grid').getByRole('button').first(),
  ).toHaveText('🍉');
});

test('only the rows near the viewport are mounted, down to the flags', async ({
  phone,
}) => {
  await selectTab(phone, 'Flags');

  await expect(getButton(phone, '🏁')).toBeInViewport();
  expect(
    await phone.getControl('emoji-grid').getByRole('button').count(),
  ).toBeLessThan(300);
});

test('a long press chooses a skin tone, which then applies to other emoji', async ({
  phone,
}) => {
  await selectTab(phone, 'People');
  await phone.hold(getButton(phone, '👋'), LONG_PRESS_MS);
  await phone.tap(
    phone.keyboard.getByRole('radio', { name: 'Dark', exact: true }),
  );
  await phone.tap(getButton(phone, '👌🏿'));
  await expect(phone.getField('chat')).toHaveValue('👋🏿👌🏿');

  await phone.tapControls('panel-delete');

  await expect(phone.getField('chat')).toHaveValue('👋🏿');
});

test('a Chinese search inserts its result and none of its text', async ({
  phone,
}) => {
  await phone.tap(getButton(phone, 'Search emoji'));
  await phone.typeKeys('xiongmao ');
  await phone.tap(
    phone.getControl('emoji-search').getByRole('button', { name: '🐼' }),
  );
  await phone.tap(getButton(phone, 'Back to all emoji'));

  await expect(phone.getField('chat')).toHaveValue('🐼');
  await expect(phone.getControl('emoji-panel')).toBeVisible();
});

test('an English search follows each letter', async ({ phone }) => {
  await phone.tap(getButton(phone, 'Search emoji'));
  await phone.tap(phone.getKey('language'));
  await phone.typeKeys('piz');
  await expect(getButton(phone, '🍕')).toBeVisible();

  await phone.typeKeys('q');

  await expect(
    phone.keyboard.getByText('No emoji. Try another word.'),
  ).toBeVisible();
});
