import type { AppStorage } from '../../src/storage/repositories';
import type { Phone } from './phone';

/** Adds 40 days of counts that end today, with one day missing. */
export function addSampleCounts(phone: Phone, scale = 1) {
  return phone.writeStorage((storage: AppStorage, factor: number) => {
    const counts = [
      1284, 530, 950, 1180, 840, 910, 740, 310, 0, 790, 1020, 600, 700,
    ];
    const dailyCounts = Array.from({ length: 40 }, (_, daysAgo) => {
      const date = new Date(
        Date.now() - daysAgo * 86_400_000,
      ).toLocaleDateString('sv');
      const count = counts[daysAgo % counts.length] * factor;
      const english = Math.round(count * 0.21);
      const wubi86 = Math.round(count * 0.08);
      return Object.entries({
        pinyin: count - english - wubi86,
        english,
        wubi86,
      })
        .filter(([, characterCount]) => characterCount > 0)
        .map(([schemeId, characterCount]) => ({
          date,
          schemeId,
          characterCount,
        }));
    }).flat();
    storage.restoreUserData({ ...storage.exportUserData(), dailyCounts });
  }, scale);
}

export function addSampleClips(phone: Phone) {
  return phone.writeStorage((storage: AppStorage) => {
    const clips: [number, string][] = [
      [0.1, '明天的会议改到下午三点，地点不变。'],
      [
        2,
        'https://example.com/reports/2027/a-very-long-address-without-any-spaces-in-it?page=12',
      ],
      [
        24,
        'Thanks for the draft.\nI have read it twice and left a few notes in the margin. '.repeat(
          6,
        ),
      ],
      [120, '取件码 8-2-4711'],
      [9000, 'me@example.com'],
    ];
    clips.forEach(([hoursAgo, text], index) =>
      storage.clipboard.restoreEntry({
        id: `clip${index}`,
        text,
        createdAt: Math.round(Date.now() - hoursAgo * 3_600_000),
      }),
    );
  });
}

export function addSampleWords(phone: Phone) {
  return phone.writeStorage((storage: AppStorage) => {
    [
      [
        'dz',
        '上海市徐汇区漕溪北路 1200 号 3 栋 1802 室，工作日请放前台，周末请提前打电话联系，谢谢',
      ],
      ['omw', 'On my way!'],
      ['yx', 'me@example.com'],
    ].forEach(([code, text]) =>
      storage.userPhrases.savePhrase({ id: code, code, text }),
    );
    [
      [
        'pinyin',
        'zhong hua ren min gong he guo guo wu yuan',
        '中华人民共和国国务院',
      ],
      ['english', 'tuiqiao', 'Tuiqiao'],
      ['wubi86', 'rwym', '推敲'],
      ['pinyin', 'nan qiang', '南墙'],
      ['pinyin', 'nan qiang', '南墙'],
    ].forEach(([codeSpace, code, text]) =>
      storage.learnedWords.addWord({ codeSpace, code, text }),
    );
  });
}

export async function chooseFile(
  phone: Phone,
  buttonName: string,
  contents: string | Buffer,
) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.page.getByRole('button', { name: buttonName }).click();
  await (
    await chooser
  ).setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(contents),
  });
}

export async function openStatisticsPanel(phone: Phone) {
  await phone.writeStorage((storage: AppStorage) =>
    storage.settings.updateSettings({
      shortcutActions: ['statistics', 'clipboard'],
    }),
  );
  await phone.focusField('chat');
  await phone.tapControls('shortcut-statistics');
}
