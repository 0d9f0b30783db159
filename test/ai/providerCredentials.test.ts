import { grantConsent } from '../../src/ai/access';
import { deleteProvider, saveProvider } from '../../src/ai/providerCredentials';
import { createProviderSchema } from '../../src/screens/ai/formSchemas';
import { openAppStorage } from '../../src/storage/openAppStorage';
import { createTestDevice } from '../support/createTestDevice';

const INPUT = {
  name: 'A',
  baseUrl: 'https://a.example/v1',
  model: 'm',
  apiKey: 'key-a',
};

async function createProviderFixture() {
  const device = await createTestDevice();
  const repository = openAppStorage(device.app).ai;
  const secrets = new Map<string, string>();
  const keychain = {
    getSecret: async (alias: string) => secrets.get(alias) ?? null,
    async setSecret(alias: string, secret: string) {
      secrets.set(alias, secret);
    },
    async deleteSecret(alias: string) {
      secrets.delete(alias);
    },
  };
  const storage = { repository, keychain };
  await saveProvider(storage, INPUT);
  grantConsent(repository, 'a.example', 1);
  return { device, storage, repository, getKeys: () => [...secrets.values()] };
}

test('an edit on the same host keeps the key and the consent', async () => {
  const { storage, repository, getKeys } = await createProviderFixture();
  await saveProvider(storage, {
    ...INPUT,
    baseUrl: 'https://A.example:443/v2',
    apiKey: '',
  });
  expect([repository.getProvider()?.consentedHost, getKeys()]).toEqual([
    'a.example',
    ['key-a'],
  ]);
});

test.each(['https://b.example/v1', 'https://a.example:8443/v1'])(
  'moving to %s clears the consent and deletes the old key',
  async baseUrl => {
    const { storage, repository, getKeys } = await createProviderFixture();
    await saveProvider(storage, { ...INPUT, baseUrl, apiKey: 'key-b' });
    expect(repository.getProvider()).toMatchObject({
      consentedHost: null,
      consentedAt: null,
    });
    expect(getKeys()).toEqual(['key-b']);
  },
);

test('another host cannot take over the saved key', async () => {
  const { storage, repository } = await createProviderFixture();
  await expect(
    saveProvider(storage, {
      ...INPUT,
      baseUrl: 'https://b.example',
      apiKey: '',
    }),
  ).rejects.toThrow('apiKey is empty');
  expect(repository.getProvider()?.baseUrl).toBe('https://a.example/v1');
});

test('a failed database write keeps the old key and drops the new one', async () => {
  const { device, storage, getKeys } = await createProviderFixture();
  device.fileSystem.failWritesAfter(0);
  await expect(
    saveProvider(storage, { ...INPUT, apiKey: 'key-b' }),
  ).rejects.toThrow();
  expect(getKeys()).toEqual(['key-a']);
});

test('deleting the provider deletes its key', async () => {
  const { storage, repository, getKeys } = await createProviderFixture();
  await deleteProvider(storage);
  expect([repository.getProvider(), getKeys()]).toEqual([null, []]);
});

test.each([
  [{ apiKey: '' }, undefined],
  [{ baseUrl: ' https://a.example/v2 ', apiKey: '' }, undefined],
  [{ apiKey: ' key\n' }, undefined],
  [{ baseUrl: 'https://b.example', apiKey: '' }, 'required'],
  [{ apiKey: 'key\r\nX-Other: 1' }, 'invalidKey'],
  [{ baseUrl: 'http://a.example' }, 'notHttps'],
  [{ baseUrl: 'https://a.example/x@b.example' }, 'invalidUrl'],
  [{ name: '  ' }, 'required'],
  [{ name: '字'.repeat(41) }, 'tooLong'],
])('the form edit %j has the error %s', async (edit, message) => {
  const { repository } = await createProviderFixture();
  const { error } = createProviderSchema(repository.getProvider()).validate({
    ...INPUT,
    ...edit,
  });
  expect(error?.message).toBe(message);
});
