import { hintStrings } from '../../src/localization/hintStrings';
import { DEFAULT_SCHEME_OPTIONS } from '../../src/storage/builtinSchemes';
import { THEME_IDS, type ThemeId } from '../../src/storage/settings';
import { test, type OpenOptions, type Phone } from '../support/phone';

const LONG_PRESS_MS = 700;

const SCHEME_WITHOUT_DICTIONARY = {
  ...DEFAULT_SCHEME_OPTIONS,
  id: 'cangjie',
  name: '仓颉五代',
  kind: 'imported',
  source: 'imported',
  importDetails: {
    importedAt: 1,
    engineKind: 'table',
    dictionaryId: 'missing',
    entryCount: 1,
    extraKeys: '',
  },
};

/** Starts from the idle Full Pinyin keyboard in an empty chat field. */
type Scene = (phone: Phone) => Promise<unknown>;

const SCENES: Record<string, Scene> = {
  async idle() {},
  async composing(phone) {
    await phone.typeKeys('jintianwanshangchishenme');
  },
  async keyPreview(phone) {
    await phone.tapControls('key-numbers');
    await pressKeys(phone, '?');
  },
  async swipe(phone) {
    const { x, y } = await phone.getCenter(phone.getKey('g'));
    await Promise.all([
      phone.sendTouch('touchStart', [{ x, y }]),
      phone.sendTouch('touchMove', [{ x, y: y - 40 }]),
    ]);
  },
  async suggestions(phone) {
    await phone.typeKeys('jintian ');
  },
  async candidates(phone) {
    await phone.typeKeys('shijian');
    await phone.tapControls('candidates-expand');
  },
  async compositionCaret(phone) {
    await phone.typeKeys('nihaoshijie');
    await phone.tapControls('composition');
    await phone.getControl('composition-editor').waitFor();
  },
  async alternates(phone) {
    await pressKeys(phone, 'u');
    await phone.page.waitForTimeout(LONG_PRESS_MS);
  },
  async english(phone) {
    await phone.tapControls('key-language');
    await phone.typeKeys('see you tomor');
  },
  numbers: phone => phone.tapControls('key-numbers'),
  numberPad: phone => phone.tapControls('key-numbers', 'key-numberPad'),
  symbols: phone => phone.tapControls('key-numbers', 'key-symbols'),
  settings: phone => phone.tapControls('pet'),
  nineKeyIdle: phone => phone.tapControls('pet', 'scheme-t9'),
  async nineKey(phone) {
    await phone.tapControls('pet', 'scheme-t9');
    await phone.typeKeys('64426');
  },
  async wubiLookup(phone) {
    await phone.tapControls('pet', 'scheme-wubi86');
    await phone.typeKeys('zganga');
  },
  async chord(phone) {
    await phone.tapControls('pet', 'scheme-chord');
    await pressKeys(phone, 'd', 'k');
  },
  emoji: phone => phone.tapControls('shortcut-emoji'),
  statistics: phone => phone.tapControls('pet', 'setting-statistics'),
  oneHanded: phone => phone.tapControls('pet', 'setting-oneHanded'),
};

const SCENES_WITH_HELD_KEYS = ['keyPreview', 'swipe', 'alternates', 'chord'];

const RARE_SCENES: Record<string, Scene> = {
  hint: phone => phone.tapControls('key-numbers'),
  recentSymbolsEmpty: phone =>
    phone.tapControls('key-numbers', 'key-symbols', 'symbol-category-recent'),
  async nineKeyCandidates(phone) {
    await SCENES.nineKey(phone);
    await phone.tapControls('candidates-expand');
  },
  async longComposition(phone) {
    await phone.typeKeys(
      'womenmingtianxiawusandianzaigongsimenkoujianmianranhouqu',
    );
  },
  async forget(phone) {
    await typeLearnedWord(phone);
    await phone.hold(phone.getControl('candidate-0'), LONG_PRESS_MS);
  },
  async learnedCandidates(phone) {
    await typeLearnedWord(phone);
    await phone.tapControls('candidates-expand');
  },
  async learnedWords(phone) {
    await RARE_SCENES.learnedCandidates(phone);
    await phone.tapControls('candidates-forget');
  },
  async capsLock(phone) {
    await phone.tapControls('key-language');
    const shift = await phone.getCenter(phone.getKey('shift'));
    await Promise.all(
      [0, 1].flatMap(() => [
        phone.sendTouch('touchStart', [shift]),
        phone.sendTouch('touchEnd'),
      ]),
    );
  },
  email: phone => phone.focusField('email'),
  async password(phone) {
    await phone.setControls({ platform: 'android' });
    await phone.focusField('password');
  },
  async noFullAccess(phone) {
    await phone.setControls({
      platform: 'ios',
      hasFullAccess: false,
      needsGlobeKey: false,
    });
    await phone.focusField('chat');
  },
  hapticsExplanation: phone => phone.tapControls('pet', 'setting-haptics'),
  async failedScheme(phone) {
    await phone.setControls({ hasFullAccess: true });
    await phone.writeStorage((storage, scheme) => {
      storage.schemes.addSchemes([scheme]);
      storage.settings.updateSettings({ currentSchemeId: scheme.id });
    }, SCHEME_WITHOUT_DICTIONARY);
    await phone.focusField('chat');
    await phone.getControl('keyboard-notice').waitFor();
  },
};

const SIZES: Record<string, OpenOptions> = {
  320: { width: 320, height: 568, language: 'en' },
  390: { width: 390, height: 844, language: 'zh-Hans' },
  landscape: { width: 844, height: 390, language: 'zh-Hant' },
};

async function typeLearnedWord(phone: Phone) {
  await phone.typeKeys('shijian');
  await phone.tapControls('candidate-2');
  await phone.typeKeys('shijian');
}

async function pressKeys(phone: Phone, ...keyIds: string[]) {
  const points = await Promise.all(
    keyIds.map(async (keyId, id) => ({
      id,
      ...(await phone.getCenter(phone.getKey(keyId))),
    })),
  );
  await phone.sendTouch('touchStart', points);
}

async function showScene(phone: Phone, name: string, scene: Scene) {
  await phone.writeStorage(
    (storage, patch) => {
      storage.schemes.updateScheme('chord', { active: true });
      storage.settings.updateSettings(patch);
    },
    {
      currentSchemeId: 'pinyin',
      oneHandedSide: 'off',
      dismissedHints: name === 'hint' ? [] : Object.keys(hintStrings.en),
    },
  );
  await (await phone.focusField('chat')).fill('');
  await scene(phone);
}

async function saveScenes(
  phone: Phone,
  directory: string,
  scenes: Record<string, Scene>,
  themes: readonly ThemeId[],
) {
  for (const [name, scene] of Object.entries(scenes)) {
    await showScene(phone, name, scene);
    const clip = (await phone.keyboard.boundingBox())!;
    for (const theme of themes) {
      await phone.page.evaluate(
        patch => window.preview.keyboard.storage.settings.updateSettings(patch),
        { theme },
      );
      for (const colorScheme of ['light', 'dark'] as const) {
        await phone.setControls({ colorScheme });
        await phone.page.screenshot({
          path: `e2e/screenshots/keyboard/${directory}/${theme}-${colorScheme}/${name}.png`,
          clip,
        });
      }
    }
    if (SCENES_WITH_HELD_KEYS.includes(name)) {
      await phone.sendTouch('touchCancel');
    }
  }
}

test.describe.configure({ timeout: 600_000 });

for (const [sizeName, options] of Object.entries(SIZES)) {
  test(`keyboard in every theme: ${sizeName}`, async ({ phone }) => {
    await phone.open(options);
    await saveScenes(phone, sizeName, SCENES, THEME_IDS);
  });

  test(`keyboard in rare states: ${sizeName}`, async ({ phone }) => {
    await phone.open(options);
    await saveScenes(phone, `${sizeName}-rare`, RARE_SCENES, ['sky']);
  });
}

test('keyboard on a tablet', async ({ phone }) => {
  await phone.open({ width: 820, height: 1180 });
  await saveScenes(phone, 'tablet', SCENES, ['sky']);
});
