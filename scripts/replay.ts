import { buffer as readStream } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { runCommand, splitLines } from './support/commandLine';
import {
  getCompositionText,
  listCandidates,
  typeKeySequence,
} from './support/typeKeySequence';
import {
  createConfiguredPhone,
  showKeyboard,
  TYPING_OPTIONS,
} from './support/typingOptions';

const PRINTED_CANDIDATE_COUNT = 20;
const KEY_INTERVAL_MS = 100;

runCommand(async () => {
  const { values: options } = parseArgs({ options: TYPING_OPTIONS });
  const phone = await createConfiguredPhone(options);
  const { session, textProxy, host, scheduler, appStorage } = phone;

  for (const sequence of splitLines(await readStream(process.stdin))) {
    textProxy.focusField();
    showKeyboard(phone);
    const errors = typeKeySequence(session, sequence, () =>
      scheduler.advanceTime(KEY_INTERVAL_MS),
    );
    console.log(
      JSON.stringify({
        committed: textProxy.getText(),
        composition: getCompositionText(session),
        candidates: listCandidates(session, PRINTED_CANDIDATE_COUNT).map(
          ({ text, comment }) => ({ text, comment }),
        ),
        ...(errors.length > 0 && { error: errors.join('; ') }),
      }),
    );
    host.hideKeyboard();
    if (!options.learn) {
      appStorage.learnedWords.clearWords();
    }
    scheduler.advanceTime(KEY_INTERVAL_MS);
  }
});
