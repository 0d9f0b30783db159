import { createNodePhone } from '../../scripts/support/createNodePhone';
import {
  getCompositionText,
  listCandidates,
  typeKeySequence,
} from '../../scripts/support/typeKeySequence';

/** A fresh install with the keyboard shown: the real session, storage and dictionaries. */
export async function createSessionFixture({
  schemeId = 'pinyin',
  schemeOptions = {},
  settings = {},
  field = {},
  hasFullAccess = true,
  services = {},
} = {}) {
  const phone = await createNodePhone(services);
  const { appStorage, host, runtime, session, textProxy, scheduler } = phone;
  appStorage.schemes.updateScheme(schemeId, { active: true, ...schemeOptions });
  appStorage.settings.updateSettings({
    currentSchemeId: schemeId,
    ...settings,
  });
  textProxy.focusField(field);
  host.setState({ hasFullAccess, isVisible: true });

  return {
    ...phone,
    tools: runtime.tools!,
    storage: runtime.storage,
    buffer: session.buffer,
    /** Takes the syntax of `npm run replay`. Each key takes 1 ms, so that recency is defined. */
    typeKeys(sequence: string) {
      expect(
        typeKeySequence(session, sequence, () => scheduler.advanceTime(1)),
      ).toEqual([]);
    },
    getCandidateTexts: (candidateCount = 20) =>
      listCandidates(session, candidateCount).map(({ text }) => text),
    getCompositionText: () => getCompositionText(session),
    reopenKeyboard() {
      host.setState({ isVisible: false });
      host.setState({ isVisible: true });
    },
  };
}
