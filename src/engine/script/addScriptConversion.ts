import type { Candidate, InputEngine } from '../InputEngine';
import { createSequence, readNext } from '../mixed/candidateSequences';
import { transformDecoding } from '../mixed/overrideEngine';
import type { ScriptConverter } from './createScriptConverter';

/** Converts what candidates show and insert. Their words stay in the dictionary's script, for learning. */
export function addScriptConversion(
  engine: InputEngine,
  converter: ScriptConverter,
): InputEngine {
  function listForms(candidate: Candidate | null): Candidate[] {
    if (candidate === null) {
      return [];
    }
    return candidate.words.length === 0
      ? [candidate]
      : converter
          .listForms(candidate.words.map(word => word.text))
          .map(text => ({ ...candidate, text }));
  }

  return transformDecoding(engine, result => {
    let forms: Candidate[] = [];
    const candidates = createSequence(() => {
      if (forms.length === 0) {
        forms = listForms(readNext(result.candidates));
      }
      return forms.shift() ?? null;
    });
    return { candidates };
  });
}
