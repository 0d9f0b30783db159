import type { Word } from '../InputEngine';

/** A loop, because in Hermes `map` and `join` cost several times as much. */
export function joinWordTexts(words: readonly Word[]): string {
  let text = '';
  for (let index = 0, count = words.length; index < count; index++) {
    text += words[index].text;
  }
  return text;
}
