export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function isIntegerBetween(
  value: unknown,
  min: number,
  max: number,
): boolean {
  return (
    Number.isInteger(value) && Number(value) >= min && Number(value) <= max
  );
}
