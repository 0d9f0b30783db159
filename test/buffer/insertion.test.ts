import { CLOSE_DELAY_MS } from '../../src/buffer/BufferController';
import {
  createBufferFixture,
  getBlocks,
  getBlockTexts,
} from '../support/createBufferFixture';

test('a tap inserts that block only', () => {
  const { buffer, textProxy, typeText } = createBufferFixture();
  typeText('一，二，三');
  buffer.insertBlock(getBlocks(buffer)[1].id);
  expect([textProxy.getText(), getBlockTexts(buffer)]).toEqual([
    '二，',
    ['一，', '三'],
  ]);
});

test('inserting all is one edit of the field', () => {
  const { buffer, textProxy, typeText } = createBufferFixture();
  const insertText = jest.spyOn(textProxy, 'insertText');
  typeText('一，二，三');
  buffer.insertAllBlocks();
  expect(insertText.mock.calls).toEqual([['一，二，三']]);
});

test('undo does not bring an inserted block back', () => {
  const { buffer, editor, typeText } = createBufferFixture();
  typeText('一，二');
  buffer.insertNextBlock();
  editor.undo();
  expect(getBlockTexts(buffer)).toEqual(['二']);
});

test.each([
  ['send', 'a b c'],
  ['search', 'a b c'],
  ['newline', 'a\r\nb\u2028c'],
] as const)(
  'a field whose return key is %s receives %j',
  (returnKey, expected) => {
    const { buffer, editor, textProxy } = createBufferFixture({
      field: { returnKey },
    });
    editor.appendText('a\r\nb\u2028c\n ', 'clipboard');
    buffer.insertAllBlocks();
    expect(textProxy.getText()).toBe(expected);
  },
);

test('a trailing line break moves to the next block', () => {
  const { buffer, editor, textProxy, typeText } = createBufferFixture({
    field: { returnKey: 'newline' },
  });
  editor.appendText('一\n', 'clipboard');
  typeText('二');
  buffer.insertNextBlock();
  expect([textProxy.getText(), getBlockTexts(buffer)]).toEqual([
    '一',
    ['\n二'],
  ]);
});

test('the Buffer closes a moment after its last block, once the finger has lifted', () => {
  const { buffer, scheduler, typeText } = createBufferFixture();
  typeText('一');
  buffer.setTouching(true);
  buffer.insertAllBlocks();
  scheduler.advanceTime(5000);
  buffer.setTouching(false);
  scheduler.advanceTime(CLOSE_DELAY_MS - 1);
  expect(buffer.state.getState().isOpen).toBe(true);
  scheduler.advanceTime(1);
  expect(buffer.state.getState().isOpen).toBe(false);
});

test('a key right after the last block keeps the Buffer open', () => {
  const { buffer, scheduler, typeText } = createBufferFixture();
  typeText('一');
  buffer.insertNextBlock();
  typeText('二');
  scheduler.advanceTime(5000);
  expect(buffer.state.getState().isOpen).toBe(true);
});

test('an import appends the text around the caret and deletes nothing', () => {
  const { buffer, textProxy, typeText } = createBufferFixture();
  typeText('零');
  textProxy.setText('一。二。', 1);
  buffer.importField();
  expect(getBlockTexts(buffer)).toEqual(['零', '一。', '二。']);
  expect(textProxy.getText()).toBe('一。二。');
  expect(buffer.state.getState().notice).toBe('importPartial');
});

test('an import from an empty field says so', () => {
  const { buffer } = createBufferFixture();
  buffer.importField();
  expect(buffer.state.getState().notice).toBe('fieldEmpty');
});

test('inserting replaces the imported text while it is still selected', () => {
  const { buffer, textProxy, typeText } = createBufferFixture();
  textProxy.setText('一二三', 1, 2);
  buffer.importField();
  typeText('改');
  expect(buffer.state.getState().replacesSelection).toBe(true);
  buffer.insertAllBlocks();
  expect(textProxy.getText()).toBe('一二改三');
  expect(buffer.state.getState().replacesSelection).toBe(false);
});

test('inserting never deletes a selection that was not imported', () => {
  const { buffer, textProxy } = createBufferFixture();
  textProxy.setText('一二三', 1, 2);
  buffer.importField();
  textProxy.setText('一二三', 0, 3);
  buffer.insertAllBlocks();
  expect([textProxy.getText(), getBlockTexts(buffer)]).toEqual([
    '一二三',
    ['二'],
  ]);
  expect(buffer.state.getState()).toMatchObject({
    notice: 'selectionInField',
    replacesSelection: false,
  });
});
