/** Scalars stay strings, as in librime. Nodes are immutable, so that included ones can be shared. */
export type ConfigNode = string | null | ConfigList | ConfigMap;
export type ConfigList = readonly ConfigNode[];
export type ConfigMap = ReadonlyMap<string, ConfigNode>;

const LIST_KEY = /^@(next|before|after)? ?(last|\d+)?$/;

export function isList(node: ConfigNode): node is ConfigList {
  return Array.isArray(node);
}

export function isMap(node: ConfigNode): node is ConfigMap {
  return node instanceof Map;
}

export function splitPath(path: string): string[] {
  return path.split('/').filter(key => key !== '');
}

/** Interprets `@2`, `@last`, `@next`, `@before 0` or `@after last`. Returns null for a key of a map. */
export function parseListKey(key: string, length: number) {
  const match = key === '@' ? null : LIST_KEY.exec(key);
  if (match === null) {
    return null;
  }
  const [, position, item = '0'] = match;
  const itemIndex = item === 'last' ? Math.max(0, length - 1) : Number(item);
  const index =
    position === 'next' ? length : itemIndex + (position === 'after' ? 1 : 0);
  return { index: Math.min(index, length), inserts: position !== undefined };
}

export function getChild(node: ConfigNode, key: string): ConfigNode {
  if (isList(node)) {
    return node[parseListKey(key, node.length)?.index ?? node.length] ?? null;
  }
  return isMap(node) ? (node.get(key) ?? null) : null;
}

function getNode(root: ConfigNode, path: string): ConfigNode {
  return splitPath(path).reduce(getChild, root);
}

/** Empty when the node is missing or is no scalar. */
export function getString(root: ConfigNode, path: string): string {
  const node = getNode(root, path);
  return typeof node === 'string' ? node : '';
}

export function getNumber(
  root: ConfigNode,
  path: string,
  fallback = 0,
): number {
  const value = parseFloat(getString(root, path));
  return Number.isFinite(value) ? value : fallback;
}

export function getBoolean(
  root: ConfigNode,
  path: string,
  fallback = false,
): boolean {
  const value = getString(root, path).toLowerCase();
  return value === 'true' || (value !== 'false' && fallback);
}

export function getList(root: ConfigNode, path: string): ConfigList {
  const node = getNode(root, path);
  return isList(node) ? node : [];
}

export function getStrings(root: ConfigNode, path: string): string[] {
  return getList(root, path).filter(item => typeof item === 'string');
}
