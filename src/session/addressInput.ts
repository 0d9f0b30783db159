/** What a web or email address may hold. A comma, a quote or a bracket more often ends it. */
const ADDRESS_CHARACTER = /^[\w.:/@?=&%#~+-]$/;
const ADDRESS_PREFIX = /^(?:www\.|https?:)$/;
const MAILBOX_END = /\w$/;

export function isAddressCharacter(character: string): boolean {
  return ADDRESS_CHARACTER.test(character);
}

/** Whether `character` shows that the composition `keys`, or without one `textBefore`, is the start of an address. */
export function isAddressStart(
  character: string,
  keys: string,
  textBefore: string,
): boolean {
  return keys === ''
    ? character === '@' && MAILBOX_END.test(textBefore.slice(-1))
    : ADDRESS_PREFIX.test(keys + character);
}
