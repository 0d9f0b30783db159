import {
  createBufferFixture,
  getBlockIds,
  getBlocks,
  getBlockTexts,
} from '../support/createBufferFixture';

test('typing leaves the host field untouched', () => {
  const { textProxy, typeText } = createBufferFixture();
  typeText('你好，世界\n');
  expect([textProxy.getText(), textProxy.actionCount]).toEqual(['', 0]);
});

test('Return ends a block, and a second Return starts a new line', () => {
  const { buffer, typeText } = createBufferFixture();
  typeText('\n一\n二\n\n三');
  expect(getBlockTexts(buffer)).toEqual(['一', '二', '\n三']);
});

test('Return inside a block splits it', () => {
  const { buffer, editor, typeText } = createBufferFixture();
  typeText('一二');
  editor.moveCaret(-1);
  typeText('\n三');
  expect(getBlockTexts(buffer)).toEqual(['一', '三二']);
});

test('the text before the caret stops at the start of its block', () => {
  const { editor, typeText } = createBufferFixture();
  typeText('hi\nthere');
  expect(editor.getTextBefore()).toBe('there');
});

test('Delete removes one grapheme a press, across blocks', () => {
  const { buffer, editor, typeText } = createBufferFixture();
  typeText('a👩‍👩‍👧👋🏿\n🇮🇳1️⃣𠮷');
  for (let count = 0; count < 5; count++) {
    editor.deleteBackward();
  }
  expect(getBlockTexts(buffer)).toEqual(['a']);
});

test('the caret steps by grapheme, across blocks, and stops at the ends', () => {
  const { buffer, editor, typeText } = createBufferFixture();
  typeText('👩‍👩‍👧👋🏿\n🇮🇳1️⃣𠮷');
  editor.moveCaret(-99);
  editor.moveCaret(3);
  typeText('x');
  expect(getBlockTexts(buffer)).toEqual(['👩‍👩‍👧👋🏿', '🇮🇳x1️⃣𠮷']);
});

test('merging joins the blocks in order at the index of the first', () => {
  const { buffer, editor, typeText } = createBufferFixture();
  typeText('一，二，三');
  editor.mergeBlocks(getBlockIds(buffer, 2, 0));
  typeText('四');
  expect(getBlockTexts(buffer)).toEqual(['一，三四', '二，']);
});

test.each(['clipboard', 'translation', 'ai'] as const)(
  'the origin %s survives a merge, an edit and a split',
  origin => {
    const { buffer, editor, typeText } = createBufferFixture();
    typeText('一');
    editor.appendText('二', origin);
    editor.mergeBlocks(getBlockIds(buffer, 0, 1));
    typeText('。三');
    editor.moveCaret(-1);
    editor.splitBlock();
    expect(getBlocks(buffer)).toMatchObject([
      { text: '一二。', origin },
      { text: '三', origin },
    ]);
  },
);

test('a block moves to the target index', () => {
  const { buffer, editor, typeText } = createBufferFixture();
  typeText('一，二，三，');
  editor.moveBlock(getBlocks(buffer)[0].id, 2);
  expect(getBlockTexts(buffer)).toEqual(['二，', '三，', '一，']);
});

test('undo takes back typing one block at a time, and redo restores it', () => {
  const { buffer, editor, typeText } = createBufferFixture();
  typeText('你好，世界');
  editor.undo();
  expect(getBlockTexts(buffer)).toEqual(['你好，']);
  editor.redo();
  expect(getBlockTexts(buffer)).toEqual(['你好，', '世界']);
});

test('a result follows its source and can replace it, undoably', () => {
  const { buffer, editor } = createBufferFixture();
  editor.appendText('One.\nTwo. Three.', 'imported');
  editor.addResult('2.', 'ai', [getBlocks(buffer)[1]]);
  editor.dropResultSource();
  expect(getBlockTexts(buffer)).toEqual(['One.', '\n2. ', 'Three.']);
  editor.undo();
  expect(getBlockTexts(buffer)).toEqual(['One.', '\nTwo. ', '\n2. ', 'Three.']);
});

test('text typed after a result is not dropped with its source', () => {
  const { buffer, editor, typeText } = createBufferFixture();
  typeText('一');
  editor.addResult('One', 'translation', getBlocks(buffer));
  editor.setCaret(getBlocks(buffer)[0].id, 1);
  typeText('二');
  editor.dropResultSource();
  expect(getBlockTexts(buffer)).toEqual(['一二', 'One']);
});

test.each(['字', '𠮷'])(
  'the Buffer holds 20,000 of %s and refuses one more',
  character => {
    const { buffer, editor, typeText } = createBufferFixture();
    editor.appendText(character.repeat(19_999), 'clipboard');
    typeText('ab');
    expect(getBlockTexts(buffer)[1]).toBe('a');
    expect(buffer.state.getState().notice).toBe('limitReached');
  },
);

test('an import past the limit is refused whole', () => {
  const { buffer, textProxy } = createBufferFixture();
  textProxy.setText('好。'.repeat(10_001));
  buffer.importField();
  expect(buffer.state.getState()).toMatchObject({
    draft: { blocks: [] },
    notice: 'limitReached',
  });
});

test('closing keeps the draft; a reset discards it and its history', () => {
  const { buffer, editor, typeText } = createBufferFixture();
  typeText('一，二');
  buffer.close();
  expect(getBlockTexts(buffer)).toEqual(['一，', '二']);
  buffer.reset();
  editor.undo();
  expect(getBlockTexts(buffer)).toEqual([]);
});
