import { createSessionFixture } from '../support/createSessionFixture';

test('with auto-commit on, a four-key Wubi code with one match is committed without Space', async () => {
  const { typeKeys, textProxy, getCompositionText } =
    await createSessionFixture({
      schemeId: 'wubi86',
      schemeOptions: { autoCommitUnique: true },
    });

  typeKeys('wkrf');

  expect(textProxy.getText()).toBe('保持');
  expect(getCompositionText()).toBe('');
});
