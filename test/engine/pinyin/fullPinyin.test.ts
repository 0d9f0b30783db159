import { findPinyinWord } from '../../../src/engine/pinyin/pinyinLexicon';
import { predictNextWords } from '../../../src/engine/pinyin/predictNextWords';
import {
  createEngineFixture,
  decodeKeys,
  lexicons,
} from './createEngineFixture';

const engine = createEngineFixture();

describe('spelling', () => {
  test.each([
    ['jintianwanshangchishenme', '今天晚上吃什么'],
    ['xianeryijian', '显而易见'],
    ["xi'an", '西安'],
    ['celue', '策略'],
    ['celve', '策略'],
    ['nuedai', '虐待'],
    ['jvzi', '句子'],
    ['zhonggu', '中古'],
    ['zhongguor', '中国人'],
    ["zhon'guo", '中国'],
    ['zhrmghg', '中华人民共和国'],
    ['jintiantqhenhao', '今天天气很好'],
    ['w', '我'],
    ['zh', '这'],
    ['nihaom', '你好吗'],
    ["'nihao", '你好'],
    ['jintain', '今天'],
    ['xiexei', '谢谢'],
  ])('%s gives %s first', (keys, text) => {
    expect(decodeKeys(engine, keys).texts[0]).toBe(text);
  });

  test.each([
    ['fangan', ['方案', '反感', '方', '反']],
    ['xian', ['先', '西安']],
    ['lv', ['绿']],
    ['jv', ['居']],
    ['bj', ['北京']],
    ['zh', ['中', '之后']],
    ['xiangang', ['香港']],
  ])('%s offers %j', (keys, texts) => {
    expect(decodeKeys(engine, keys).texts).toEqual(
      expect.arrayContaining(texts),
    );
  });

  test('a separator rules out the syllable across it', () => {
    expect(
      decodeKeys(engine, "xi'an", { candidateCount: 2000 }).texts,
    ).not.toContain('先');
  });

  test('the composition shows the syllables of the first candidate', () => {
    expect(decodeKeys(engine, "nihao'ah").keyLabels).toEqual([
      'n',
      'i ',
      'h',
      'a',
      'o',
      "'",
      'a ',
      'h',
    ]);
  });

  test('a separator neither starts a composition nor repeats', () => {
    expect(['', 'xi', "xi'"].map(keys => engine.acceptsKey("'", keys))).toEqual(
      [false, true, false],
    );
  });
});

describe('candidates', () => {
  test('the sentence comes first, then its first word, then characters', () => {
    const { candidates } = decodeKeys(engine, 'beijinghuanyingni');
    const keyCounts = candidates
      .filter(({ text }) => ['北京欢迎你', '北京', '北'].includes(text))
      .map(({ keyCount }) => keyCount);
    expect(keyCounts).toEqual([17, 7, 3]);
  });

  test('a short word is not followed by made-up sequences', () => {
    expect(decodeKeys(engine, 'nihao').texts.slice(0, 4)).toContain('你');
  });

  test('the other pronoun is among the first five', () => {
    expect(decodeKeys(engine, 'tashiwodepengyou').texts.slice(0, 5)).toEqual(
      expect.arrayContaining(['他是我的朋友', '她是我的朋友']),
    );
  });

  test('a rare character can be reached', () => {
    expect(
      decodeKeys(engine, 'yihao', { candidateCount: 2000 }).texts,
    ).toContain('翊');
  });

  test('Traditional variants of words are not offered', () => {
    expect(
      decodeKeys(engine, 'shenme', { candidateCount: 200 }).texts.join(),
    ).not.toMatch(/什[麼麽]/);
  });

  test('keys that spell nothing are left over', () => {
    const { candidates, rawText } = decodeKeys(
      createEngineFixture({ correctsTypos: false }),
      'nihaoiv',
    );
    expect([candidates[0].text, candidates[0].keyCount, rawText]).toEqual([
      '你好',
      5,
      'nihaoiv',
    ]);
  });

  test.each([
    ['我想喝一', 'bei', '杯'],
    ['环游', 'shijie', '世界'],
    ['我的', 'shijie', '世界'],
    ['知法', 'fanfa', '犯法'],
    ['一只', 'ji', '鸡'],
  ])('after %s, %s gives %s', (context, keys, text) => {
    expect(decodeKeys(engine, keys, { context }).texts[0]).toBe(text);
  });
});

describe('typos', () => {
  test.each([
    ['substituted', 'jintianwsnshangchishenme'],
    ['omitted', 'jintianwanshngchishenme'],
    ['omitted last', 'jintianwanshangchishenm'],
    ['doubled', 'jintiannwanshangchishenme'],
    ['swapped within a syllable', 'jintainwanshangchishenme'],
    ['swapped across syllables', 'jintiawnanshangchishenme'],
  ])('a key that is %s is corrected', (_, keys) => {
    expect(decodeKeys(engine, keys).texts[0]).toBe('今天晚上吃什么');
  });

  test('nothing is corrected when the option is off', () => {
    expect(
      decodeKeys(createEngineFixture({ correctsTypos: false }), 'zhpngguo')
        .texts,
    ).not.toContain('中国');
  });

  test('a touch on the border of a key may mean its neighbour, and one on its centre does not', () => {
    const listTexts = (x: number) =>
      decodeKeys(engine, 'wozhidai', {
        touchOffsets: [...Array(7).fill({ x: 0, y: 0 }), { x, y: 0 }],
      }).texts;
    expect(listTexts(0.48)[0]).toBe('我知道');
    expect(listTexts(-0.3)).not.toContain('我知道');
  });
});

describe('fuzzy pairs', () => {
  test.each([
    ['z-zh', 'zongguo', '中国'],
    ['c-ch', 'cifan', '吃饭'],
    ['s-sh', 'senme', '什么'],
    ['n-l', 'liunai', '牛奶'],
    ['f-h', 'huwuyuan', '服务员'],
    ['r-l', 'luguo', '如果'],
    ['an-ang', 'xianxin', '相信'],
    ['en-eng', 'penyou', '朋友'],
    ['in-ing', 'beijin', '北京'],
  ] as const)('with %s, %s offers %s', (pair, keys, text) => {
    const fuzzyEngine = createEngineFixture({
      fuzzyPairs: [pair],
      correctsTypos: false,
    });
    expect(decodeKeys(fuzzyEngine, keys).texts.slice(0, 5)).toContain(text);
  });

  test.each([
    ['si', '四'],
    ['zi', '自'],
    ['shi', '是'],
  ])('the exact spelling of %s ranks first', (keys, text) => {
    const fuzzyEngine = createEngineFixture({ fuzzyPairs: ['s-sh', 'z-zh'] });
    expect(decodeKeys(fuzzyEngine, keys).texts[0]).toBe(text);
  });
});

describe('the lexicon', () => {
  test('gives the readings of a word, the usual one first', () => {
    expect(findPinyinWord(lexicons, '长')?.readings).toEqual([
      'chang',
      'zhang',
    ]);
    expect(findPinyinWord(lexicons, '长长长长长')).toBeNull();
  });

  test('predicts the next word, but not after punctuation', () => {
    expect(predictNextWords(lexicons, '祝你生日', 5)[0]).toBe('快乐');
    expect(predictNextWords(lexicons, '祝你生日。', 5)).toEqual([]);
  });
});
