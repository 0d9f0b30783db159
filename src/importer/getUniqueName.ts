import { splitGraphemes } from '../text/graphemes';
import { MAX_SCHEME_NAME_LENGTH } from './limits';

/** Appends " (2)", " (3)"… until the name differs from `takenNames`. */
export function getUniqueName(
  name: string,
  takenNames: readonly string[],
): string {
  const baseName = splitGraphemes(name.replace(/\s+/g, ' '))
    .slice(0, MAX_SCHEME_NAME_LENGTH)
    .join('');

  let uniqueName = baseName;
  for (let number = 2; takenNames.includes(uniqueName); number++) {
    uniqueName = `${baseName} (${number})`;
  }
  return uniqueName;
}
