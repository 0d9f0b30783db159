import { grantConsent } from '../../src/ai/access';
import { saveProvider } from '../../src/ai/providerCredentials';
import { createLoopbackTransport } from './createLoopbackTransport';
import { createSessionFixture } from './createSessionFixture';
import type { StandInAiServer } from './StandInAiServer';

export const TEST_API_KEY = 'sk-test-0123456789abcdef';

/** A real session whose provider, `https://api.example.com/<behavior>`, is served by `server`. */
export async function createAiFixture(
  server: StandInAiServer,
  {
    behavior = 'v1',
    hasConsent = true,
    hasFullAccess = true,
    settings = {},
  } = {},
) {
  const fixture = await createSessionFixture({
    hasFullAccess,
    settings,
    field: { returnKey: 'send' },
    services: { httpTransport: createLoopbackTransport(server) },
  });
  const { appStorage, keychain, tools } = fixture;
  const providerStorage = { repository: appStorage.ai, keychain };
  const providerInput = {
    name: 'Test provider',
    baseUrl: `https://api.example.com/${behavior}`,
    model: 'test-model',
    apiKey: TEST_API_KEY,
  };
  await saveProvider(providerStorage, providerInput);
  if (hasConsent) {
    grantConsent(appStorage.ai, 'api.example.com', 1);
  }
  return {
    ...fixture,
    providerStorage,
    providerInput,
    getPanel: () => tools.state.getState().panel,
    /** Opens the preset and taps its run button. */
    async runPreset(presetId = 'polish') {
      tools.openPreset(presetId);
      const { panel } = tools.state.getState();
      if (panel?.kind === 'preset') {
        await tools.runJob({ kind: 'ai', preset: panel.preset });
      }
    },
  };
}
