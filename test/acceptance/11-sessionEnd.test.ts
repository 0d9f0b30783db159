import { getBlockTexts } from '../support/createBufferFixture';
import { createSessionFixture } from '../support/createSessionFixture';

test('dismissing the keyboard empties the Buffer and keeps the clipboard history', async () => {
  const { buffer, reopenKeyboard, session, tools, typeKeys } =
    await createSessionFixture();
  session.openBuffer();
  typeKeys('nihao ');
  tools.openClipboard();
  tools.pasteText('地址');
  expect(getBlockTexts(buffer)).toEqual(['你好', '地址']);

  reopenKeyboard();
  tools.openClipboard();

  expect(getBlockTexts(buffer)).toEqual([]);
  expect(tools.clipboard.state.getState().entries).toMatchObject([
    { text: '地址' },
  ]);
});
