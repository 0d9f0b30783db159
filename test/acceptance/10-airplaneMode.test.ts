import { getBlocks } from '../support/createBufferFixture';
import { createSessionFixture } from '../support/createSessionFixture';

test('in airplane mode Pinyin typing and Buffer editing work', async () => {
  const { buffer, httpTransport, session, textProxy, typeKeys } =
    await createSessionFixture();
  httpTransport.setMode('offline');

  typeKeys('nihao ,');
  session.openBuffer();
  typeKeys('zaijian ,xiexie ni {Backspace},');
  buffer.editor.moveBlock(getBlocks(buffer)[1].id, 0);
  buffer.insertAllBlocks();

  expect(textProxy.getText()).toBe('你好，谢谢，再见，');
  expect(httpTransport.requests).toEqual([]);
});
