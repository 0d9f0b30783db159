import { expect, test, type Phone, type TouchPoint } from '../support/phone';

async function getFinger(
  phone: Phone,
  id: number,
  testId: string,
  offsetX = 0,
): Promise<TouchPoint> {
  const { x, y } = await phone.getCenter(phone.getControl(testId));
  return { id, x: x + offsetX, y };
}

/** Lands all fingers, moves each by its offset and lifts them. */
async function slideFingers(
  phone: Phone,
  fingers: TouchPoint[],
  offsets: { x?: number; y?: number }[],
) {
  await phone.sendTouch('touchStart', fingers);
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    await phone.sendTouch(
      'touchMove',
      fingers.map(({ id, x, y }, index) => ({
        id,
        x: x + (offsets[index].x ?? 0) * progress,
        y: y + (offsets[index].y ?? 0) * progress,
      })),
    );
  }
  await phone.sendTouch('touchEnd');
}

test.beforeEach(({ phone }) => phone.open());

test('types a sentence by touch', async ({ phone }) => {
  await phone.typeKeys('jintianwanshangchishenme');
  await expect(phone.getControl('composition')).toHaveText(
    'jin tian wan shang chi shen me',
  );
  await phone.typeKeys(' ');

  await expect(phone.getField('chat')).toHaveValue('今天晚上吃什么');
});

test('types nested touches in touch-down order', async ({ phone }) => {
  const [first, second] = [
    await getFinger(phone, 0, 'key-j'),
    await getFinger(phone, 1, 'key-s'),
  ];

  await Promise.all([
    phone.sendTouch('touchStart', [first]),
    phone.sendTouch('touchStart', [first, second]),
    phone.sendTouch('touchEnd', [second]),
    phone.sendTouch('touchEnd'),
  ]);
  await phone.typeKeys('\n');

  await expect(phone.getField('chat')).toHaveValue('js');
});

test('a key that lands while a candidate is still down comes after the candidate', async ({
  phone,
}) => {
  await phone.typeKeys('nihao');
  const [first, second] = [
    await getFinger(phone, 0, 'candidate-0'),
    await getFinger(phone, 1, 'key-m'),
  ];

  await phone.sendTouch('touchStart', [first]);
  await phone.sendTouch('touchStart', [first, second]);
  await phone.sendTouch('touchEnd', [first]);
  await phone.sendTouch('touchEnd');
  await phone.typeKeys('a ');

  await expect(phone.getField('chat')).toHaveValue('你好吗');
});

test('a candidate that is tapped while a key is still down comes after the key', async ({
  phone,
}) => {
  await phone.typeKeys('niha');
  const [first, second] = [
    await getFinger(phone, 0, 'key-o'),
    await getFinger(phone, 1, 'candidate-0'),
  ];

  await Promise.all([
    phone.sendTouch('touchStart', [first]),
    phone.sendTouch('touchStart', [first, second]),
    phone.sendTouch('touchEnd', [first]),
    phone.sendTouch('touchEnd'),
  ]);
  await phone.typeKeys('ma ');

  await expect(phone.getField('chat')).toHaveValue('你好吗');
});

test('a cancelled touch types nothing', async ({ phone }) => {
  await phone.sendTouch('touchStart', [await getFinger(phone, 0, 'key-x')]);
  await phone.sendTouch('touchCancel');
  await phone.typeKeys('a\n');

  await expect(phone.getField('chat')).toHaveValue('a');
});

test('a swipe up types the hint and a long press an alternate', async ({
  phone,
}) => {
  await slideFingers(
    phone,
    [await getFinger(phone, 0, 'key-w')],
    [{ y: -120 }],
  );
  const finger = await getFinger(phone, 0, 'key-e');
  await phone.sendTouch('touchStart', [finger]);
  await expect(phone.getControl('key-alternates')).toBeVisible();
  await phone.sendTouch('touchMove', [{ ...finger, x: finger.x + 76 }]);
  await phone.sendTouch('touchEnd');

  await expect(phone.getField('chat')).toHaveValue('2é');
});

test('a held Delete stops at the start of the composition', async ({
  phone,
}) => {
  await phone.typeKeys('nihao shijie');
  await phone.sendTouch('touchStart', [
    await getFinger(phone, 0, 'key-delete'),
  ]);
  await expect(phone.getControl('composition')).toBeHidden();
  await phone.page.waitForTimeout(400);
  await phone.sendTouch('touchEnd');

  await expect(phone.getField('chat')).toHaveValue('你好');
});

test('a drag on Space moves the caret', async ({ phone }) => {
  await phone.typeKeys('nihao ');
  await phone.drag(phone.getKey('space'), { x: -25, y: 0 });
  await phone.typeKeys(',');

  await expect(phone.getField('chat')).toHaveValue('你，好');
});

test('a drag on Space commits the candidate that it ends on', async ({
  phone,
}) => {
  await phone.typeKeys('shi');
  const expectedText = await phone.getControl('candidate-2').innerText();
  await phone.drag(phone.getKey('space'), { x: 55, y: 0 });

  await expect(phone.getField('chat')).toHaveValue(expectedText);
});

test('a tap on the composition opens an editor where a tap puts the caret after a letter', async ({
  phone,
}) => {
  await phone.typeKeys('lihao');
  await phone.tapControls('composition', 'composition-key-0');
  await phone.typeKeys('\bn ');

  await expect(phone.getField('chat')).toHaveValue('你好');
});

test('the candidate panel scrolls to further candidates and closes after a selection', async ({
  phone,
}) => {
  await phone.typeKeys('yi');
  await phone.tapControls('candidates-expand');
  await phone.getControl('candidate-panel').hover();
  const candidate = phone.getControl('candidate-80');
  await expect(async () => {
    await phone.page.mouse.wheel(0, 150);
    await expect(candidate).toBeAttached({ timeout: 300 });
  }).toPass();
  const expectedText = await candidate.innerText();
  await candidate.click();

  await expect(phone.getField('chat')).toHaveValue(expectedText);
  await expect(phone.getKey('space')).toBeVisible();
});

test('a two-finger slide opens and closes the Buffer without typing', async ({
  phone,
}) => {
  const fingers = [
    await getFinger(phone, 0, 'key-f'),
    await getFinger(phone, 1, 'key-j'),
  ];

  await slideFingers(phone, fingers, [{ y: -70 }, { y: -70 }]);
  await expect(phone.getControl('buffer-toggle')).toHaveAccessibleName(
    'Close Buffer',
  );
  await slideFingers(phone, fingers, [{ y: 70 }, { y: 70 }]);

  await expect(phone.getControl('buffer-toggle')).toHaveAccessibleName(
    'Open Buffer',
  );
  await expect(phone.getControl('buffer-toggle')).toBeInViewport();
  await expect(phone.getField('chat')).toHaveValue('');
});

test('a pinch on Space imports the field into the Buffer', async ({
  phone,
}) => {
  await phone.getField('chat').fill('明天见');
  const fingers = [
    await getFinger(phone, 0, 'key-space', -45),
    await getFinger(phone, 1, 'key-space', 45),
  ];

  await slideFingers(phone, fingers, [{ x: 32 }, { x: -32 }]);

  await expect(phone.keyboard.getByText('明天见')).toBeVisible();
  await expect(phone.getField('chat')).toHaveValue('明天见');
});

test('nine-key locks a syllable from its column', async ({ phone }) => {
  await phone.tapControls('pet', 'scheme-t9');
  await phone.typeKeys('64426');
  await phone.tapControls('spelling-mi');

  await expect(phone.getControl('composition')).toContainText('mi');
  await phone.tapControls('key-clear');
  await expect(phone.getControl('composition')).toBeHidden();
});

test('a chord is previewed while held and composes one syllable', async ({
  phone,
}) => {
  await phone.writeStorage(storage => {
    storage.schemes.updateScheme('chord', { active: true });
    storage.settings.updateSettings({ currentSchemeId: 'chord' });
  });
  await phone.focusField('chat');

  await phone.sendTouch('touchStart', [
    await getFinger(phone, 0, 'key-d'),
    await getFinger(phone, 1, 'key-i'),
  ]);
  await expect(phone.getControl('chord-preview')).toContainText('di');
  await phone.sendTouch('touchEnd');

  await expect(phone.getControl('composition')).toHaveText('di');
});

test('a pair of brackets leaves the caret inside and becomes a recent symbol', async ({
  phone,
}) => {
  await phone.tapControls('key-numbers', 'key-symbols', 'symbol-《》');
  await phone.typeKeys('shu');
  const title = await phone.getControl('candidate-0').innerText();
  await phone.typeKeys(' ');
  await expect(phone.getField('chat')).toHaveValue(`《${title}》`);

  await phone.tapControls(
    'key-numbers',
    'key-symbols',
    'symbol-category-recent',
  );
  await expect(phone.getControl('symbol-《》')).toBeVisible();
});

test('with a screen reader, each key is a target of its own', async ({
  phone,
}) => {
  await phone.setControls({ isScreenReaderEnabled: true });

  await phone.getKey('a').click();
  await phone.getKey('return').click();

  await expect(phone.getField('chat')).toHaveValue('a');
});
