import { getMirroredKey } from './chordKeys';

/** Denotes the missing initial of syllables such as `an`. */
export const ZERO_INITIAL = '∅';

/** A tap (one key) or a slide (two adjacent keys, in either direction), and the sounds that it maps to. */
export interface ChordGesture {
  keys: string;
  /** Finals that share a gesture share a Ziranma key too. `v` is ü. */
  sounds: readonly string[];
}

export const CHORD_SCHEME_IDS = ['naturalCode', 'naturalCodeMirrored'] as const;
type ChordSchemeId = (typeof CHORD_SCHEME_IDS)[number];

export interface ChordScheme {
  id: ChordSchemeId;
  initials: readonly ChordGesture[];
  finals: readonly ChordGesture[];
}

function defineGestures(soundsByKeys: Record<string, string>): ChordGesture[] {
  return Object.entries(soundsByKeys).map(([keys, sounds]) => ({
    keys,
    sounds: sounds.split(' '),
  }));
}

/**
 * A key keeps its Ziranma sound, unless that sound is rare or belongs to the other thumb; such a key takes one of
 * the most frequent remaining sounds. Every slide goes to the next key in a row or a column.
 */
const NATURAL_CODE: ChordScheme = {
  id: 'naturalCode',
  initials: defineGestures({
    q: 'q',
    w: 'w',
    e: 'y',
    r: 'r',
    t: 't',
    a: 'j',
    s: 'sh',
    d: 'd',
    f: 'f',
    g: 'g',
    z: 'z',
    x: 'x',
    c: 'ch',
    v: 'zh',
    b: 'b',
    we: ZERO_INITIAL,
    er: 'n',
    rt: 'l',
    as: 's',
    df: 'm',
    fg: 'h',
    xc: 'c',
    vb: 'p',
    tg: 'k',
  }),
  finals: defineGestures({
    y: 'ing uai',
    u: 'u',
    i: 'i',
    o: 'uo o',
    p: 'a',
    h: 'ang',
    j: 'an',
    k: 'ao',
    l: 'ai',
    "'": 'en',
    n: 'in',
    m: 'ian',
    ',': 'e',
    '.': 'ong iong',
    yu: 'ue ve',
    ui: 'ui v',
    io: 'iu',
    op: 'un',
    hj: 'eng',
    jk: 'ia ua',
    kl: 'ei',
    nm: 'er',
    'm,': 'ie',
    yh: 'iang uang',
    uj: 'uan',
    ik: 'iao',
    ol: 'ou',
  }),
};

/** Delete lies opposite Z, so that key's sound moves to a free slide before mirroring. */
const UNMIRRORED_KEY = 'z';
const UNMIRRORED_KEY_SLIDE = 'sx';

function mirrorGesture({ keys, sounds }: ChordGesture): ChordGesture {
  const sourceKeys = keys === UNMIRRORED_KEY ? UNMIRRORED_KEY_SLIDE : keys;
  return { keys: Array.from(sourceKeys, getMirroredKey).join(''), sounds };
}

const MIRRORED_NATURAL_CODE: ChordScheme = {
  id: 'naturalCodeMirrored',
  initials: NATURAL_CODE.initials.map(mirrorGesture),
  finals: NATURAL_CODE.finals.map(mirrorGesture),
};

/** An unknown `id`, as from a backup, gives the default scheme. */
export function getChordScheme(id: string): ChordScheme {
  return id === MIRRORED_NATURAL_CODE.id ? MIRRORED_NATURAL_CODE : NATURAL_CODE;
}
