import { compileRewrite, type Rewrite, type RewriteRule } from './rewriteRules';

const MAX_CACHED_COUNT = 256;

/** Applies `rules` in order. Every key press formats the same syllables again, so results are cached. */
export function createFormatter(rules: readonly RewriteRule[]): Rewrite {
  const rewrites = rules.map(compileRewrite);
  const cache = new Map<string, string>();
  return text => {
    let result = cache.get(text);
    if (result === undefined) {
      // In Rime a tab divides the keys from a prompt that follows them.
      result = rewrites
        .reduce((current, rewrite) => rewrite(current), text)
        .replace(/\t/g, '');
      if (cache.size === MAX_CACHED_COUNT) {
        cache.clear();
      }
      cache.set(text, result);
    }
    return result;
  };
}
