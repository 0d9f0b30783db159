import { createSessionFixture } from '../support/createSessionFixture';

test('in Wubi 86, z and a Pinyin syllable list Pinyin candidates, each with its Wubi code', async () => {
  const { typeKeys, session } = await createSessionFixture({
    schemeId: 'wubi86',
  });

  typeKeys('zni');

  const { candidates } = session.composition.getState();
  expect(candidates[0]).toMatchObject({ text: '你', comment: 'wqiy' });
  expect(candidates.map(({ comment }) => comment)).toEqual(
    Array(8).fill(expect.stringMatching(/^[a-y]{2,4}$/)),
  );
});
