import { schemeNameStrings } from '../localization/schemeNameStrings';
import { splitGraphemes } from '../text/graphemes';
import { MAX_SCHEME_NAME_LENGTH } from './limits';

/** The user sees a built-in scheme under a localized name, and may change the language later. */
const BUILTIN_NAMES = Object.values(schemeNameStrings).flatMap(names =>
  Object.values(names),
);

/** Appends " (2)", " (3)"… until the name differs from `takenNames` and from the built-in schemes' names. */
export function getUniqueName(
  name: string,
  takenNames: readonly string[],
): string {
  const baseName = splitGraphemes(name.replace(/\s+/g, ' '))
    .slice(0, MAX_SCHEME_NAME_LENGTH)
    .join('');
  const names = new Set([...BUILTIN_NAMES, ...takenNames]);
  let uniqueName = baseName;
  for (let number = 2; names.has(uniqueName); number++) {
    uniqueName = `${baseName} (${number})`;
  }
  return uniqueName;
}
