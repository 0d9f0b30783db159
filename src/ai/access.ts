import type { AiProvider } from '../storage/models';
import type { AiRepository } from '../storage/repositories';
import {
  getProviderHost,
  parseProviderUrl,
  type ProviderAddress,
} from './providerUrl';

type AiAccess =
  | { error: 'noFullAccess' | 'noProvider' | 'invalidUrl' }
  | { error: 'noConsent'; host: string }
  | { error: null; provider: AiProvider; address: ProviderAddress };

/** The only check before the network: `requestCompletion` sends nothing unless `error` is null. */
export function checkAiAccess(
  provider: AiProvider | null,
  hasFullAccess: boolean,
): AiAccess {
  if (!hasFullAccess) {
    return { error: 'noFullAccess' };
  }
  if (provider === null) {
    return { error: 'noProvider' };
  }
  const address = parseProviderUrl(provider.baseUrl);
  if (address === null) {
    return { error: 'invalidUrl' };
  }
  return provider.consentedHost === address.host
    ? { error: null, provider, address }
    : { error: 'noConsent', host: address.host };
}

/** Records nothing when the provider's host is no longer `shownHost`, the host that the user saw. */
export function grantConsent(
  repository: AiRepository,
  shownHost: string,
  time: number,
): void {
  const provider = repository.getProvider();
  if (provider !== null && getProviderHost(provider.baseUrl) === shownHost) {
    repository.saveProvider({
      ...provider,
      consentedHost: shownHost,
      consentedAt: time,
    });
  }
}

export function revokeConsent(repository: AiRepository): void {
  const provider = repository.getProvider();
  if (provider !== null) {
    repository.saveProvider({
      ...provider,
      consentedHost: null,
      consentedAt: null,
    });
  }
}
