/** Returns whether `write` succeeded. For the keyboard's background writes, whose failure must not stop typing. */
export function attemptWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}
