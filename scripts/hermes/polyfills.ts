// Built-ins that the phone's Hermes has and the older benchmark VM lacks.

function defineMissingMethod(
  target: object,
  name: string,
  value: (...parameters: never[]) => unknown,
): void {
  if (!(name in target)) {
    Object.defineProperty(target, name, {
      value,
      configurable: true,
      writable: true,
    });
  }
}

function getElementAt(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

defineMissingMethod(Array.prototype, 'at', getElementAt);
defineMissingMethod(String.prototype, 'at', getElementAt);
