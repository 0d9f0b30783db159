import { toolErrorStrings } from '../../src/localization/toolErrorStrings';
import { createSessionFixture } from '../support/createSessionFixture';

test('translating a pair that is not downloaded says so and makes no network call', async () => {
  const { httpTransport, session, tools, translator, typeKeys } =
    await createSessionFixture();
  translator.setMode('notDownloaded');
  const translateText = jest.spyOn(translator, 'translateText');
  session.openBuffer();
  typeKeys('nihao ');

  await tools.openTranslate();

  expect(tools.state.getState().panel).toEqual({
    kind: 'translate',
    pairState: 'notDownloaded',
  });
  expect(toolErrorStrings.en.notDownloaded.title).toBe(
    'Language model not downloaded',
  );
  expect(translateText).not.toHaveBeenCalled();
  expect(httpTransport.requests).toEqual([]);
});
