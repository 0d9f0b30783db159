import type { DecodeResult, InputEngine } from '../InputEngine';

/** An engine that forwards to `engine` every method that `overrides` lacks. */
export function overrideEngine(
  engine: InputEngine,
  overrides: Partial<InputEngine>,
): InputEngine {
  return {
    acceptsKey: (key, keys) => engine.acceptsKey(key, keys),
    shouldCommitBefore: (key, keys) => engine.shouldCommitBefore(key, keys),
    decode: input => engine.decode(input),
    learnCommit: commit => engine.learnCommit(commit),
    forgetCandidate: candidate => engine.forgetCandidate(candidate),
    ...overrides,
  };
}

/** An engine that differs from `engine` only in the parts of the result that `getChanges` returns. */
export function transformDecoding(
  engine: InputEngine,
  getChanges: (result: DecodeResult, keys: string) => Partial<DecodeResult>,
): InputEngine {
  return overrideEngine(engine, {
    decode(input) {
      const result = engine.decode(input);
      return { ...result, ...getChanges(result, input.keys) };
    },
  });
}
