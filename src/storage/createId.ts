/** Returns 20 random base-36 digits: unique among a user's rows, safe in a file name, and not a secret. */
export function createId(): string {
  return Array.from({ length: 20 }, () =>
    Math.floor(Math.random() * 36).toString(36),
  ).join('');
}
