import { hintStrings } from '../../src/localization/hintStrings';
import type { Settings } from '../../src/storage/settings';
import { expect, type OpenOptions, type Phone } from './phone';

export const TEST_API_KEY = 'sk-test-0123456789';

interface PhoneSetup extends OpenOptions {
  settings?: Partial<Settings>;
  provider?: 'consented' | 'unconsented';
  /** Oldest first. */
  clips?: string[];
}

/** Starts the phone with no first-use hints and with the given saved data. */
export async function openPreparedPhone(
  phone: Phone,
  { settings, provider, clips = [], app, ...options }: PhoneSetup = {},
) {
  await phone.open(options);
  await phone.writeStorage(
    async (storage, data) => {
      storage.settings.updateSettings(data.settings);
      data.clips.forEach((text: string) => storage.clipboard.addEntry(text));
      if (data.provider) {
        const hasConsent = data.provider === 'consented';
        await window.preview.appServices.keychain.setSecret(
          'test',
          data.apiKey,
        );
        storage.ai.saveProvider({
          id: 'test',
          name: 'Example AI',
          baseUrl: 'https://api.example.com/v1',
          model: 'example-chat',
          keyRef: 'test',
          consentedHost: hasConsent ? 'api.example.com' : null,
          consentedAt: hasConsent ? 1 : null,
        });
      }
    },
    {
      settings: { dismissedHints: Object.keys(hintStrings.en), ...settings },
      provider,
      clips,
      apiKey: TEST_API_KEY,
    },
  );
  await (app === 'companion'
    ? phone.setControls({ app })
    : phone.focusField('chat'));
}

export function getBlocks(phone: Phone) {
  return phone.getControl('buffer-block');
}

/** Compares the accessibility labels, in which a result starts with `Result: `. */
export async function expectBlocks(phone: Phone, labels: string[]) {
  await expect
    .poll(() =>
      getBlocks(phone).evaluateAll(blocks =>
        blocks.map(block => block.ariaLabel),
      ),
    )
    .toEqual(labels);
}

/** Leaves `你好，` `谢谢，` `再见` in the open Buffer. */
export async function draftThreeBlocks(phone: Phone) {
  await phone.tapControls('buffer-toggle');
  await phone.getControl('buffer-panel').waitFor();
  await phone.typeKeys('nihao ,xiexie ,zaijian \n');
  await expectBlocks(phone, ['你好，', '谢谢，', '再见']);
}

/** Imports `text` into the open Buffer through the chat field, which is left empty. */
export async function importText(phone: Phone, text: string) {
  await phone.getField('chat').fill(text);
  await phone.tapControls('buffer-tool-importField');
  await phone.getControl('buffer-status').waitFor();
  await phone.getField('chat').fill('');
}
