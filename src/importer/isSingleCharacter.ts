const MAX_SINGLE_UNIT_CODE_POINT = 0xffff;

export function isSingleCharacter(text: string): boolean {
  return (
    text.length === 1 ||
    (text.length === 2 &&
      (text.codePointAt(0) ?? 0) > MAX_SINGLE_UNIT_CODE_POINT)
  );
}
