import {
  draftThreeBlocks,
  expectBlocks,
  getBlocks,
  importText,
  openPreparedPhone,
} from '../support/buffer';
import { expect, test, type Phone } from '../support/phone';

const HOLD_MS = 1400;

/** The point on the left edge of `character` in the first block that holds it. */
function getCharacterEdge(phone: Phone, character: string) {
  return phone.getControl('buffer-blocks').evaluate((list, target) => {
    const walker = document.createTreeWalker(list, NodeFilter.SHOW_TEXT);
    while (!walker.nextNode()!.textContent!.includes(target)) {}
    const range = document.createRange();
    const offset = walker.currentNode.textContent!.indexOf(target);
    range.setStart(walker.currentNode, offset);
    range.setEnd(walker.currentNode, offset + 1);
    const { left, top, height } = range.getBoundingClientRect();
    return { x: left, y: top + height / 2 };
  }, character);
}

test('check 3: holding a block inserts all, sends nothing, and collapses only after the finger lifts', async ({
  phone,
  page,
}) => {
  await openPreparedPhone(phone);
  await draftThreeBlocks(phone);
  await expect(phone.getField('chat')).toHaveValue('');

  await phone.sendTouch('touchStart', [
    await phone.getCenter(getBlocks(phone).nth(1)),
  ]);
  await expect(phone.getField('chat')).toHaveValue('你好，谢谢，再见');
  await page.waitForTimeout(800);
  await expect(phone.getControl('buffer-panel')).toBeVisible();
  await phone.sendTouch('touchEnd');

  await expect(phone.getControl('buffer-panel')).toBeHidden();
  await expect(phone.getField('chat')).toHaveValue('你好，谢谢，再见');
  await expect(page.getByTestId('sent-message')).toHaveCount(0);
});

test('a tap inserts that block, Send the next, and the last closes the Buffer', async ({
  phone,
}) => {
  await openPreparedPhone(phone);
  await draftThreeBlocks(phone);
  await phone.tap(getBlocks(phone).nth(1));
  await phone.tapControls('buffer-send');
  await expect(phone.getField('chat')).toHaveValue('谢谢，你好，');
  await phone.tapControls('buffer-send');
  await expect(phone.getControl('buffer-panel')).toBeHidden();
});

test('sliding off Send cancels; holding it shows progress and inserts all', async ({
  phone,
  page,
}) => {
  await openPreparedPhone(phone);
  await draftThreeBlocks(phone);
  const center = await phone.getCenter(phone.getControl('buffer-send'));
  await Promise.all([
    phone.sendTouch('touchStart', [center]),
    phone.sendTouch('touchMove', [{ x: center.x - 120, y: center.y }]),
  ]);
  await page.waitForTimeout(HOLD_MS);
  await phone.sendTouch('touchEnd');
  await expect(phone.getField('chat')).toHaveValue('');

  await Promise.all([
    page.waitForFunction(() =>
      document.querySelector('[data-testid=buffer-progress]'),
    ),
    phone.hold(phone.getControl('buffer-send'), HOLD_MS),
  ]);

  await expect(phone.getField('chat')).toHaveValue('你好，谢谢，再见');
  await expect(phone.getControl('buffer-panel')).toBeHidden();
});

test('check 10: offline, blocks are typed, dragged, merged, deleted and restored', async ({
  phone,
}) => {
  await openPreparedPhone(phone, { httpMode: 'offline' });
  await draftThreeBlocks(phone);
  await phone.tapControls('buffer-edit');
  await phone.getControl('buffer-done').waitFor();

  await phone.drag(getBlocks(phone).nth(0), { x: 110, y: 0 });
  await expectBlocks(phone, ['谢谢，', '你好，', '再见']);
  await phone.tap(phone.getControl('buffer-block-check').nth(1));
  await phone.tap(phone.getControl('buffer-block-check').nth(2));
  await phone.tapControls('buffer-merge');
  await expectBlocks(phone, ['谢谢，', '你好，再见']);
  await phone.tapControls('buffer-move-earlier', 'buffer-delete');
  await expectBlocks(phone, ['谢谢，']);
  await phone.tapControls('buffer-undo', 'buffer-undo', 'buffer-redo');

  await expectBlocks(phone, ['你好，再见', '谢谢，']);
  expect(await phone.getHttpRequests()).toEqual([]);
});

test('a block that is dragged to the edge scrolls the list', async ({
  phone,
}) => {
  await openPreparedPhone(phone);
  await phone.tapControls('buffer-toggle');
  const sentences = [1, 2, 3, 4, 5, 6].map(
    number => `This is sentence number ${number}.`,
  );
  await importText(phone, sentences.join(' '));
  await phone.tapControls('buffer-edit');
  await phone.getControl('buffer-done').waitFor();
  const list = phone.getControl('buffer-blocks');
  const lastBlock = getBlocks(phone).last();
  await lastBlock.scrollIntoViewIfNeeded();
  const start = await phone.getCenter(lastBlock);

  await phone.sendTouch('touchStart', [start]);
  await phone.sendTouch('touchMove', [{ ...start, x: start.x + 30 }]);
  await phone.sendTouch('touchMove', [
    { ...start, y: (await list.boundingBox())!.y + 5 },
  ]);
  await expect.poll(() => list.evaluate(view => view.scrollTop)).toBe(0);
  await phone.sendTouch('touchEnd');

  await expectBlocks(phone, [sentences[5], ...sentences.slice(0, 5)]);
});

test('a tap puts the caret between two letters of a wrapped block', async ({
  phone,
  page,
}) => {
  await openPreparedPhone(phone);
  await phone.tapControls('buffer-toggle');
  await importText(
    phone,
    'The meeting will be in the small room on the fourth floor, by the maZe',
  );
  await phone.tapControls('buffer-edit');
  await phone.getControl('buffer-done').waitFor();

  await page.touchscreen.tap(
    ...(Object.values(await getCharacterEdge(phone, 'Z')) as [number, number]),
  );
  await expect(phone.getControl('buffer-split')).toBeEnabled();
  await phone.tapControls('buffer-split');
  await phone.typeKeys('hao ');

  await expectBlocks(phone, [
    'The meeting will be in the small room on the fourth floor, by the ma',
    '好Ze',
  ]);
});

test('check 4: timed insertion inserts the typed blocks and leaves the AI result', async ({
  phone,
  page,
}) => {
  await openPreparedPhone(phone, {
    provider: 'consented',
    settings: { timedInsert: true, timedIntervalSec: 2 },
  });
  await draftThreeBlocks(phone);
  await phone.tapControls('buffer-tool-ai', 'preset-polish');

  await expect(phone.getControl('buffer-countdown')).toBeVisible();
  await expect(phone.getField('chat')).toHaveValue('你好，谢谢，再见');
  await page.waitForTimeout(2500);

  await expectBlocks(phone, ['Result: [AI] 你好，谢谢，再见']);
});

test('an imported selection is replaced, and the Buffer says so', async ({
  phone,
}) => {
  await openPreparedPhone(phone);
  await phone.getField('chat').fill('你好。');
  await phone.getField('chat').selectText();
  await phone.tapControls('buffer-toggle', 'buffer-tool-importField');
  await expect(phone.getControl('buffer-status')).toContainText(
    'Inserting replaces',
  );

  await phone.tapControls(
    'buffer-tool-translate',
    'tool-run',
    'buffer-keep-result',
  );
  await expectBlocks(phone, ['Result: [en] 你好。']);
  await phone.tapControls('buffer-send');

  await expect(phone.getField('chat')).toHaveValue('[en] 你好。');
});

test('a full Buffer draws a window of its blocks and refuses more', async ({
  phone,
}) => {
  await openPreparedPhone(phone);
  await phone.tapControls('buffer-toggle');
  await importText(phone, '今天下午三点开会吧。'.repeat(2000));
  await expect(getBlocks(phone)).toHaveCount(60);
  await expect(getBlocks(phone).last()).toBeInViewport();

  await phone.typeKeys('hao ');

  await expect(phone.getControl('buffer-status')).toContainText('20,000');
  await expect(phone.getControl('composition')).toContainText('hao');
});

test("the toolbar follows the user's order and toggles", async ({ phone }) => {
  await openPreparedPhone(phone, {
    settings: {
      bufferTools: [
        { id: 'clipboard', enabled: true },
        { id: 'ai', enabled: false },
        { id: 'importField', enabled: true },
        { id: 'translate', enabled: false },
      ],
    },
  });
  await phone.tapControls('buffer-toggle');
  const buttons = phone.getControl(/^buffer-tool-/);
  await expect(buttons).toHaveCount(2);
  await expect(buttons.first()).toHaveAccessibleName('Clipboard');
});
