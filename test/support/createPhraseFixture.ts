import { createSessionFixture } from './createSessionFixture';

/** A session whose user has saved one phrase. */
export async function createPhraseFixture(
  code: string,
  text: string,
  options?: Parameters<typeof createSessionFixture>[0],
) {
  const fixture = await createSessionFixture(options);
  fixture.appStorage.userPhrases.savePhrase({ id: 'phrase', code, text });
  fixture.reopenKeyboard();
  return fixture;
}
