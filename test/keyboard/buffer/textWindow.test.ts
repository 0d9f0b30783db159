import { createBlock, EMPTY_DRAFT } from '../../../src/buffer/draft/blocks';
import {
  clampWindowStart,
  followCaret,
  getFragments,
} from '../../../src/keyboard/buffer/textWindow';

function createDraft(texts: string[]) {
  return {
    ...EMPTY_DRAFT,
    blocks: texts.map(text => createBlock(text, 'imported')),
  };
}

test('a short draft is drawn whole', () => {
  const draft = createDraft(['一。', '二']);
  expect(getFragments(draft, clampWindowStart(draft, 500))).toMatchObject([
    { index: 0, start: 0, end: 2 },
    { index: 1, start: 0, end: 1 },
  ]);
});

test('a long block is clipped between graphemes', () => {
  const draft = createDraft(['𠮷'.repeat(10_000)]);
  expect(getFragments(draft, 1001)).toMatchObject([{ start: 1000, end: 1600 }]);
});

test('the window moves only when the caret leaves it', () => {
  const draft = {
    ...createDraft(['字'.repeat(5000)]),
    caret: { blockIndex: 0, offset: 2000 },
  };
  expect([followCaret(draft, 1500), followCaret(draft, 0)]).toEqual([
    1500, 1700,
  ]);
});
