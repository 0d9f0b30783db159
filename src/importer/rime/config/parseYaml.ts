import { FAILSAFE_SCHEMA, Type, YAMLException, loadAll } from 'js-yaml';
import { ImportError } from '../../ImportError';
import { MAX_CONFIG_DEPTH, MAX_CONFIG_NODE_COUNT } from '../../limits';
import type { ConfigNode } from './ConfigNode';

const SCHEMA = FAILSAFE_SCHEMA.extend({
  implicit: [
    new Type('tag:yaml.org,2002:null', {
      kind: 'scalar',
      resolve: scalar => scalar === '~' || scalar === 'null',
      construct: () => null,
    }),
  ],
});

/** js-yaml refuses the control characters that librime's parser passes over. */
const UNPRINTABLE_CHARACTERS = /[^\t -~\u00a0-\ufffd]/g;

function loadFirstDocument(
  lines: readonly string[],
  fileName: string,
): unknown {
  const source = lines
    .map(line => line.replace(UNPRINTABLE_CHARACTERS, ''))
    .join('\n');
  try {
    // With `json`, the last of duplicate keys wins, as in librime.
    return loadAll(source, null, { schema: SCHEMA, json: true })[0];
  } catch (error) {
    const lineIndex = error instanceof YAMLException ? error.mark?.line : 0;
    throw new ImportError('invalidYaml', fileName, {
      lineNumber: (lineIndex ?? 0) + 1,
    });
  }
}

export function parseYaml(
  lines: readonly string[],
  fileName: string,
): ConfigNode {
  let nodeCount = 0;

  // js-yaml shares the node of an alias, so only this copy can grow exponentially or recurse forever.
  function convertNode(value: unknown, depth: number): ConfigNode {
    nodeCount += 1;
    if (nodeCount > MAX_CONFIG_NODE_COUNT || depth > MAX_CONFIG_DEPTH) {
      throw new ImportError('configTooComplex', fileName);
    }
    if (typeof value !== 'object' || value === null) {
      return typeof value === 'string' ? value : null;
    }
    if (Array.isArray(value)) {
      return value.map(item => convertNode(item, depth + 1));
    }
    // librime applies the entries of a patch in the order of their keys.
    return new Map(
      Object.entries(value)
        .sort(([left], [right]) => (left < right ? -1 : 1))
        .map(([key, child]) => [key, convertNode(child, depth + 1)]),
    );
  }

  return convertNode(loadFirstDocument(lines, fileName), 0);
}
