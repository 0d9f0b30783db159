import { parseArgs } from 'node:util';
import { distance } from 'fastest-levenshtein';
import type { KeyboardSession } from '../src/session/KeyboardSession';
import { readEvaluationRows, runCommand } from './support/commandLine';
import { listCandidates, typeKeySequence } from './support/typeKeySequence';
import {
  createConfiguredPhone,
  showKeyboard,
  TYPING_OPTIONS,
} from './support/typingOptions';

const ROW_INTERVAL_MS = 5000;

/** Selects the longest candidate that continues `remainingText`, until the composition ends or none does. */
function commitAsTypist(session: KeyboardSession, expectedText: string): void {
  let remainingText = expectedText;
  while (session.mode.getState().isComposing) {
    const texts = listCandidates(session, Infinity).map(
      candidate => candidate.text,
    );
    const [longestText] = texts
      .filter(text => remainingText.startsWith(text))
      .sort((left, right) => right.length - left.length);
    if (longestText === undefined) {
      return;
    }
    session.selectCandidate(texts.indexOf(longestText));
    remainingText = remainingText.slice(longestText.length);
  }
}

function formatPercent(count: number, totalCount: number): number {
  return Math.round((1000 * count) / totalCount) / 10;
}

runCommand(async () => {
  const { values: options, positionals } = parseArgs({
    options: TYPING_OPTIONS,
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error('usage: npm run -s eval -- [options] FILE');
  }
  const rows = readEvaluationRows(positionals[0]);
  const phone = await createConfiguredPhone(options);
  const { session, textProxy, scheduler } = phone;
  showKeyboard(phone);

  const totals = {
    top1Count: 0,
    top5Count: 0,
    errorCount: 0,
    characterCount: 0,
  };
  for (const { expectedText, keys } of rows) {
    textProxy.focusField({ allowsLearning: options.learn === true });
    // A space in a row of keys separates syllables.
    typeKeySequence(
      session,
      keys.trim().replaceAll(' ', options.scheme === 'english' ? ' ' : "'"),
    );
    const committedText = textProxy.getText();
    const { isComposing } = session.mode.getState();
    const results = isComposing
      ? listCandidates(session, 5).map(({ text }) => committedText + text)
      : [committedText];

    totals.top1Count += Number(results[0] === expectedText);
    totals.top5Count += Number(results.includes(expectedText));
    totals.errorCount += distance(expectedText, results[0] ?? committedText);
    totals.characterCount += expectedText.length;
    if (options.learn) {
      commitAsTypist(session, expectedText.slice(committedText.length));
      scheduler.advanceTime(ROW_INTERVAL_MS);
    }
  }
  console.log(
    JSON.stringify({
      top1Percent: formatPercent(totals.top1Count, rows.length),
      top5Percent: formatPercent(totals.top5Count, rows.length),
      characterErrorPercent: formatPercent(
        totals.errorCount,
        totals.characterCount,
      ),
    }),
  );
});
