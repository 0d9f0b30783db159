function isUpperCase(text: string): boolean {
  return text.length > 1 && text === text.toUpperCase();
}

export function isCapitalized(text: string): boolean {
  return /^[A-Z]/.test(text);
}

/** Gives `word` the capitals that the user typed. A word's own capitals stay: `Iph` leads to "iPhone". */
export function applyLetterCase(word: string, typedText: string): string {
  if (isUpperCase(typedText) && !typedText.startsWith("I'")) {
    return word.toUpperCase();
  }
  return isCapitalized(typedText) && word === word.toLowerCase()
    ? word.charAt(0).toUpperCase() + word.slice(1)
    : word;
}
