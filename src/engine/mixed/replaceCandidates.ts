import type { Candidate, InputEngine } from '../InputEngine';

/** An engine that differs from `engine` only in its candidates. */
export function replaceCandidates(
  engine: InputEngine,
  listCandidates: (
    source: Iterator<Candidate>,
    keys: string,
  ) => Iterator<Candidate>,
): InputEngine {
  return {
    acceptsKey: (key, keys) => engine.acceptsKey(key, keys),
    shouldCommitBefore: (key, keys) => engine.shouldCommitBefore(key, keys),
    decode(input) {
      const result = engine.decode(input);
      const candidates = listCandidates(result.candidates, input.keys);
      return { ...result, candidates };
    },
    learnCommit: commit => engine.learnCommit(commit),
    forgetCandidate: candidate => engine.forgetCandidate(candidate),
  };
}
