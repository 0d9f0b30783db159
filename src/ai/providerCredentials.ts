import type { Keychain } from '../services/Keychain';
import { createId } from '../storage/createId';
import type { AiProvider } from '../storage/models';
import type { AiRepository } from '../storage/repositories';
import { getProviderHost } from './providerUrl';

export interface ProviderInput {
  name: string;
  baseUrl: string;
  model: string;
  /** Empty keeps the saved key, which is possible only while the host stays the same. */
  apiKey: string;
}

interface ProviderStorage {
  repository: AiRepository;
  keychain: Keychain;
}

/** Printable ASCII without spaces, so that a key cannot break out of its header. */
export const API_KEY_PATTERN = /^[!-~]+$/;

export function isSameHost(
  provider: AiProvider | null,
  baseUrl: string,
): boolean {
  const host = getProviderHost(baseUrl);
  return (
    provider !== null &&
    host !== null &&
    host === getProviderHost(provider.baseUrl)
  );
}

/** The key and the consent belong to one host: another host gets neither. A failure changes nothing. */
export async function saveProvider(
  { repository, keychain }: ProviderStorage,
  { apiKey, ...fields }: ProviderInput,
): Promise<void> {
  if (getProviderHost(fields.baseUrl) === null) {
    throw new TypeError('saveProvider: baseUrl is not a valid https URL');
  }
  const previous = repository.getProvider();
  const retained = isSameHost(previous, fields.baseUrl) ? previous : null;
  if (apiKey === '' && retained !== null) {
    repository.saveProvider({ ...retained, ...fields });
    return;
  }
  if (!API_KEY_PATTERN.test(apiKey)) {
    throw new TypeError('saveProvider: apiKey is empty or not printable ASCII');
  }

  // With a new alias, a keyboard that has read the previous row cannot pair its host with this key.
  const keyRef = `provider.${createId()}`;
  await keychain.setSecret(keyRef, apiKey);
  try {
    repository.saveProvider({
      ...fields,
      id: previous?.id ?? createId(),
      keyRef,
      consentedHost: retained?.consentedHost ?? null,
      consentedAt: retained?.consentedAt ?? null,
    });
  } catch (error) {
    await keychain.deleteSecret(keyRef);
    throw error;
  }
  if (previous !== null) {
    // The save has succeeded, and no row refers to the previous key any more.
    await keychain.deleteSecret(previous.keyRef).catch(() => undefined);
  }
}

/** Deletes the key first, so that a failure leaves a provider whose deletion can be repeated. */
export async function deleteProvider({
  repository,
  keychain,
}: ProviderStorage): Promise<void> {
  const provider = repository.getProvider();
  if (provider !== null) {
    await keychain.deleteSecret(provider.keyRef);
    repository.deleteProvider();
  }
}
